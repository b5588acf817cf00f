- en: drainage
  zh: 排水系統
  synonyms: [drainage system, drainage works]
  zhSynonyms: [渠務, 排水, 渠務工程]
  site: [去水]
  definition: The pipes and channels that carry rainwater and foul water away from buildings and land.
  definitionZh: 把雨水及髒水排離建築物和土地的管道及渠道。
  related: [stormwater-drain, foul-drain, manhole]
- en: Drainage Services Department
  zh: 渠務署
  abbreviations: [DSD]
  definition: The government department that builds and runs public sewers, sewage treatment and flood prevention works.
  definitionZh: 負責興建及營運公共污水渠、污水處理及防洪設施的政府部門。
  related: [sewerage, stormwater-drain]
- en: Water Supplies Department
  zh: 水務署
  abbreviations: [WSD]
  site: [水務局]
  definition: The government department that supplies fresh and flushing water and vets plumbing in buildings.
  definitionZh: 供應食水及沖廁水並審批樓宇水管工程的政府部門。
  related: [water-authority, waterworks]
- en: Water Authority
  zh: 水務監督
  abbreviations: [WA]
  chapter: "102"
  definition: The Director of Water Supplies acting as the authority that enforces the Waterworks Ordinance.
  definitionZh: 負責執行《水務設施條例》的主管當局，由水務署署長擔任。
  related: [water-supplies-department, licensed-plumber]
- en: drain
  zh: 排水渠
  synonyms: [drain pipe, drainage pipe]
  zhSynonyms: [排水管, 渠管]
  site: [渠, 去水喉, 渠筒]
  chapter: "123"
  definition: A pipe or channel that carries foul or surface water away from a building or site.
  definitionZh: 把髒水或地面水排離建築物或地盤的管道或渠道。
  related: [sewer, manhole]
- en: sewer
  zh: 污水渠
  zhSynonyms: [下水道]
  site: [坑渠]
  mainland: [污水管道]
  chapter: "123"
  definition: A pipe, usually under a street, that collects sewage from the drains of several premises.
  definitionZh: 收集多個處所污水的管道，通常設於街道之下。
  related: [drain, trunk-sewer]
- en: sewerage
  zh: 污水收集系統
  synonyms: [sewerage system]
  zhSynonyms: [排污系統]
  mainland: [污水管网]
  definition: The network of sewers and pumping stations that conveys sewage for treatment.
  definitionZh: 把污水輸往處理的污水渠及泵房網絡。
  related: [sewer, sewage-treatment-works]
- en: sewage
  zh: 污水
  synonyms: [wastewater]
  zhSynonyms: [生活污水]
  definition: Used water and human waste discharged from homes and businesses.
  definitionZh: 住宅及工商處所排出的廢水及排泄物。
  related: [foul-water, effluent]
- en: foul water
  zh: 髒水
  chapter: 123I
  definition: Water contaminated by toilet discharge, washing or trade processes, which must be kept out of storm drains.
  definitionZh: 受便溺、洗滌或工商業工序污染的水，不得排入雨水渠。
  related: [foul-drain, surface-water]
- en: surface water
  zh: 地面水
  synonyms: [stormwater, rainwater]
  zhSynonyms: [雨水]
  mainland: [地表水]
  chapter: 123I
  definition: Rainwater that runs off roofs, paving and the ground.
  definitionZh: 從屋頂、鋪築面及地面流走的雨水。
  related: [stormwater-drain, runoff]
- en: stormwater drain
  zh: 雨水渠
  abbreviations: [SWD]
  synonyms: [storm drain, storm sewer, surface water drain]
  zhSynonyms: [雨水排放系統]
  site: [清水渠]
  mainland: [雨水管道]
  definition: A drain that takes rainwater to a river or the sea without treatment.
  definitionZh: 把雨水不經處理排往河流或海洋的渠道。
  related: [foul-drain, separate-system]
- en: foul drain
  zh: 髒水渠
  synonyms: [foul water drain, foul sewer]
  zhSynonyms: [髒水排水渠]
  site: [糞渠]
  definition: A drain that takes soil and waste water to a sewer or treatment plant.
  definitionZh: 把便溺污水及廢水引往污水渠或處理設施的排水渠。
  related: [foul-water, terminal-manhole]
- en: separate system
  zh: 雨污分流系統
  synonyms: [separate drainage system]
  mainland: [分流制]
  definition: Drainage that carries sewage and rainwater in independent networks, as in Hong Kong.
  definitionZh: 以獨立管網分別輸送污水及雨水的排水方式，為香港所採用。
  related: [expedient-connection, stormwater-drain]
- en: trunk sewer
  zh: 污水幹渠
  zhSynonyms: [主幹污水渠]
  mainland: [污水干管]
  definition: A large sewer that collects the flow of a district's branch sewers.
  definitionZh: 匯集區內各支渠污水的大型污水渠。
  related: [sewer, sewage-pumping-station]
- en: rising main
  zh: 泵喉
  synonyms: [pumping main, force main]
  zhSynonyms: [加壓污水管, 壓力管道, 污水泵喉]
  mainland: [压力管]
  definition: In drainage and water supply, a pipe through which sewage or water is pumped to a higher point. The vertical power feeder of a building shares the English name.
  definitionZh: 在渠務及供水工程中，以水泵把污水或水送往較高處的管道；此英文名稱亦指樓宇供電的上升總線。
  related: [sewage-pumping-station, air-valve]
- en: manhole
  zh: 沙井
  abbreviations: [MH]
  zhSynonyms: [人孔, 砂井]
  mainland: [检查井, 窨井]
  chapter: 123I
  definition: A covered chamber on a drain that gives access for inspection and clearing.
  definitionZh: 設於渠道上的有蓋井室，供檢查及清理之用。
  related: [manhole-cover, benching, terminal-manhole]
- en: terminal manhole
  zh: 終端沙井
  abbreviations: [TMH, FTMH, STMH]
  synonyms: [last manhole]
  zhSynonyms: [尾井]
  site: [尾沙井]
  definition: The last manhole of a lot before its drain joins the public system.
  definitionZh: 地段的排水渠接入公共系統前的最後一個沙井。
  related: [drainage-connection, fresh-air-inlet]
- en: backdrop manhole
  zh: 跌級沙井
  synonyms: [drop manhole]
  zhSynonyms: [跌水沙井]
  mainland: [跌水井]
  definition: A manhole with a vertical pipe that brings a high incoming drain down to the outlet level.
  definitionZh: 以垂直管把高位來水引至出水口高度的沙井。
  related: [manhole, invert-level]
- en: manhole cover
  zh: 沙井蓋
  zhSynonyms: [井蓋]
  site: [渠蓋, 坑渠蓋]
  mainland: [检查井盖]
  definition: The removable lid of a manhole, graded by the traffic load that it can carry.
  definitionZh: 沙井的可開啟蓋板，按可承受的交通荷載分級。
  related: [manhole, cover-level]
- en: inspection chamber
  zh: 檢查井
  abbreviations: [IC]
  zhSynonyms: [檢查沙井]
  definition: A shallow chamber from which a drain can be inspected and rodded without entry.
  definitionZh: 無須進入即可檢查及疏通渠道的淺井。
  related: [manhole, cleaning-eye]
- en: benching
  zh: 流槽
  synonyms: [manhole benching]
  definition: The smooth sloping concrete beside a manhole's channel that returns overflow to it.
  definitionZh: 沙井底槽兩旁平滑傾斜的混凝土面，使溢出的水流回槽內。
  related: [manhole, invert-level]
- en: step iron
  zh: 鐵踏步
  synonyms: [manhole step]
  zhSynonyms: [踏鐵]
  mainland: [爬梯踏步]
  definition: A metal rung built into a manhole wall for climbing.
  definitionZh: 嵌入沙井壁供人攀爬的金屬踏級。
  related: [manhole, manhole-cover]
- en: invert level
  zh: 管道內底水平
  abbreviations: [IL]
  synonyms: [invert]
  zhSynonyms: [渠底水平, 內底水平, 管內底高程]
  site: [渠底平水]
  mainland: [管内底标高]
  definition: The level of the lowest point inside a pipe or channel.
  definitionZh: 管道或渠道內壁最低點的高程。
  related: [cover-level, sight-rail]
- en: cover level
  zh: 井蓋高程
  abbreviations: [CL]
  zhSynonyms: [井面水平]
  mainland: [井盖标高]
  definition: The level of the top of a manhole cover.
  definitionZh: 沙井蓋頂面的高程。
  related: [invert-level, manhole-cover]
- en: catchpit
  zh: 集水井
  abbreviations: [CP]
  synonyms: [catch basin]
  zhSynonyms: [截水井, 排水井]
  definition: A small chamber where surface channels meet or turn, often with a sump to hold silt.
  definitionZh: 設於明渠交匯或轉向處的小井，常設有集泥坑。
  related: [u-channel, sand-trap]
- en: sand trap
  zh: 隔沙池
  synonyms: [silt trap]
  zhSynonyms: [沙隔, 集沙井]
  mainland: [沉砂池]
  definition: A chamber that slows runoff so that sand settles before entering a drain.
  definitionZh: 減慢徑流使泥沙在進入渠道前沉澱的井室。
  related: [catchpit, desilting]
- en: gully
  zh: 集水溝
  synonyms: [road gully, gulley, gully pot]
  zhSynonyms: [路邊集水溝]
  mainland: [雨水口]
  definition: A grated inlet with a pot below that collects water from a road or yard.
  definitionZh: 設有格柵及集水坑的入水口，收集道路或場地的水。
  related: [gully-grating, stormwater-drain]
- en: gully grating
  zh: 集水溝格柵
  synonyms: [drain grating]
  zhSynonyms: [渠蓋格柵, 疏水渠蓋]
  mainland: [雨水箅子]
  definition: The slotted cover of a gully, which admits water and holds back debris.
  definitionZh: 集水溝上的疏孔蓋，讓水流入並阻隔雜物。
  related: [gully, u-channel]
- en: U-channel
  zh: U形渠
  abbreviations: [UC]
  zhSynonyms: [U型排水渠, U形明渠]
  site: [U渠]
  mainland: [U形排水沟]
  definition: An open concrete drain with vertical sides and a rounded bottom, common on slopes and paving.
  definitionZh: 兩側垂直、底部呈半圓的混凝土明渠，常見於斜坡及鋪築地面。
  related: [catchpit, stepped-channel]
- en: stepped channel
  zh: 梯級渠
  abbreviations: [SC]
  zhSynonyms: [級渠, 梯級式排水渠]
  mainland: [跌水, 急流槽]
  definition: A channel with steps that dissipate the energy of water running down a slope.
  definitionZh: 設有梯級以消減沿斜坡下瀉水流能量的渠道。
  related: [u-channel, catchpit]
- en: surface channel
  zh: 排水明渠
  synonyms: [open channel, drainage channel]
  zhSynonyms: [地面排水渠, 明渠]
  mainland: [明沟, 排水沟]
  definition: An open or grated drain at ground level.
  definitionZh: 設於地面、露天或蓋有格柵的排水渠。
  related: [u-channel, surface-water]
- en: box culvert
  zh: 箱形暗渠
  zhSynonyms: [箱型暗渠]
  mainland: [箱涵]
  definition: A buried rectangular concrete conduit that carries large stormwater flows.
  definitionZh: 埋在地下、輸送大量雨水的矩形混凝土渠道。
  related: [nullah, desilting, culvert]
- en: nullah
  zh: 明渠
  zhSynonyms: [大明渠, 大溝渠]
  site: [大坑渠]
  mainland: [排洪渠]
  definition: A large lined open channel that carries stream flow and stormwater.
  definitionZh: 輸送溪水及雨水、設有護面的大型露天渠道。
  related: [box-culvert, river-training]
- en: outfall
  zh: 排水口
  zhSynonyms: [排放口, 出水口]
  definition: The point where a drain or sewer discharges into a river or the sea.
  definitionZh: 排水渠或污水渠把水排入河流或海洋的位置。
  related: [flap-valve, headwall]
- en: headwall
  zh: 端牆
  zhSynonyms: [渠口牆]
  mainland: [洞口端墙]
  definition: A wall that retains the ground around the open end of a pipe or culvert.
  definitionZh: 在管道或暗渠開口處擋土的牆。
  related: [outfall, wing-wall]
- en: subsoil drain
  zh: 地下排水管
  synonyms: [French drain, land drain, perforated drain]
  zhSynonyms: [地下水排水渠]
  mainland: [盲沟]
  definition: A perforated pipe in filter material that collects groundwater.
  definitionZh: 以濾料包圍、用以收集地下水的多孔管。
  related: [soakaway, drain]
- en: soakaway
  zh: 滲水井
  synonyms: [soakaway pit, soakage pit]
  zhSynonyms: [滲水池, 滲濾坑]
  mainland: [渗井]
  definition: A stone-filled pit from which water or septic tank effluent seeps into the ground.
  definitionZh: 填有石塊的坑，讓水或化糞池出水滲入泥土。
  related: [septic-tank, subsoil-drain]
- en: pipe bedding
  zh: 管道墊層
  zhSynonyms: [喉管墊層]
  mainland: [管道基础]
  definition: The granular or concrete layer that evenly supports a buried pipe.
  definitionZh: 均勻承托地下管道的粒料或混凝土層。
  related: [concrete-surround, trench]
- en: concrete surround
  zh: 混凝土包封
  zhSynonyms: [混凝土外圍]
  site: [石屎包喉]
  definition: Concrete cast around a buried pipe to protect it where cover is shallow or loads are heavy.
  definitionZh: 在覆土淺或荷載大的位置包圍地下管道以作保護的混凝土。
  related: [pipe-bedding, drain]
- en: inverted siphon
  zh: 倒虹吸管
  zhSynonyms: [倒虹吸]
  definition: A length of sewer that dips under an obstacle and flows full under pressure.
  definitionZh: 向下繞過障礙物並在壓力下滿管流動的一段渠管。
  related: [sewer, self-cleansing-velocity]
- en: drainage connection
  zh: 排水接駁
  synonyms: [sewer connection]
  zhSynonyms: [渠道接駁]
  site: [駁渠]
  definition: The pipe that joins a lot's terminal manhole to the public drain or sewer.
  definitionZh: 把地段終端沙井連接至公共雨水渠或污水渠的管道。
  related: [terminal-manhole, drainage-services-department]
- en: expedient connection
  zh: 錯駁渠管
  synonyms: [misconnection]
  zhSynonyms: [不當接駁, 非法接駁]
  site: [駁錯渠]
  mainland: [雨污混接]
  definition: An improper connection that sends foul water into a stormwater drain.
  definitionZh: 把髒水引入雨水渠的不當接駁。
  related: [separate-system, dye-test]
- en: drainage reserve
  zh: 渠務專用範圍
  abbreviations: [DR]
  zhSynonyms: [渠務保留地, 排水專用範圍]
  definition: A strip of land kept free of structures so that public drains can be reached and maintained.
  definitionZh: 不得興建構築物的狹長土地，以便進入及維修公共渠道。
  related: [drainage-services-department, box-culvert]
- en: drainage impact assessment
  zh: 排水影響評估
  abbreviations: [DIA]
  zhSynonyms: [渠務影響評估]
  definition: A study of how a project changes runoff and flood risk, with measures to offset the change.
  definitionZh: 評估項目對徑流及水浸風險的影響並建議緩解措施的研究。
  related: [runoff, sewerage-impact-assessment]
- en: sewerage impact assessment
  zh: 排污影響評估
  abbreviations: [SIA]
  zhSynonyms: [污水收集系統影響評估]
  definition: A study of whether existing sewers and treatment works can take a development's sewage.
  definitionZh: 評估現有污水渠及處理設施能否應付發展項目污水量的研究。
  related: [sewerage, dry-weather-flow]
- en: catchment
  zh: 集水範圍
  synonyms: [catchment area, drainage basin]
  zhSynonyms: [集水區, 流域]
  mainland: [汇水面积]
  definition: The area whose rainfall drains to a given point.
  definitionZh: 雨水匯流至某一地點的範圍。
  related: [runoff, gathering-ground]
- en: runoff
  zh: 徑流
  synonyms: [surface runoff]
  zhSynonyms: [地面徑流, 逕流]
  definition: Rainfall that flows over the surface instead of soaking in.
  definitionZh: 沒有滲入地下而沿地面流動的雨水。
  related: [catchment, rational-method]
- en: return period
  zh: 重現期
  synonyms: [recurrence interval]
  zhSynonyms: [回歸期]
  definition: The average interval between events of at least a given size, such as a 1 in 50 year storm.
  definitionZh: 達到某一強度的事件平均相隔的時間，例如五十年一遇的暴雨。
  related: [rainfall-intensity, flooding]
- en: time of concentration
  zh: 集流時間
  mainland: [汇流时间]
  definition: The time that runoff takes from the farthest part of a catchment to the design point.
  definitionZh: 徑流由集水範圍最遠處流至設計點所需的時間。
  related: [rational-method, catchment]
- en: rainfall intensity
  zh: 降雨強度
  mainland: [暴雨强度]
  definition: The rate of rainfall over a stated duration, in millimetres per hour.
  definitionZh: 指定時段內的降雨率，以每小時毫米表示。
  related: [return-period, rational-method]
- en: rational method
  zh: 推理法
  zhSynonyms: [合理化公式]
  mainland: [推理公式法]
  definition: Estimating peak runoff as the product of a runoff coefficient, rainfall intensity and catchment area.
  definitionZh: 以徑流系數、降雨強度及集水面積的乘積估算高峰徑流的方法。
  related: [runoff, time-of-concentration]
- en: hydraulic gradient
  zh: 水力坡度
  zhSynonyms: [水力梯度]
  definition: The loss of head per unit length along a flow path.
  definitionZh: 沿水流路徑每單位長度的水頭損失。
  related: [head-loss, backwater]
- en: freeboard
  zh: 出水高度
  zhSynonyms: [乾舷, 安全高度]
  mainland: [安全超高]
  definition: The margin between the design water level and the top of a bank, tank or manhole.
  definitionZh: 設計水位與堤岸、水缸或沙井頂之間的預留高度。
  related: [flooding, backwater]
- en: backwater
  zh: 回水
  synonyms: [backwater effect]
  zhSynonyms: [壅水]
  definition: A rise in upstream water level caused by an obstruction or high tide downstream.
  definitionZh: 下游受阻或潮漲令上游水位上升的現象。
  related: [flap-valve, storm-surge]
- en: self-cleansing velocity
  zh: 自淨流速
  mainland: [不淤流速]
  definition: The lowest flow speed that stops solids from settling in a drain.
  definitionZh: 防止固體在渠內沉積的最低流速。
  related: [desilting, hydraulic-gradient]
- en: dry weather flow
  zh: 旱季流量
  abbreviations: [DWF, ADWF]
  zhSynonyms: [旱流, 旱天流量]
  definition: The flow in a sewer or drain during a period without rain.
  definitionZh: 沒有下雨期間污水渠或排水渠內的流量。
  related: [dry-weather-flow-interceptor, sewerage-impact-assessment]
- en: dry weather flow interceptor
  zh: 旱季截流器
  abbreviations: [DWFI]
  zhSynonyms: [旱流截取設施]
  mainland: [截流井]
  definition: A structure that diverts polluted low flows from a storm drain into the sewers.
  definitionZh: 把雨水渠內受污染的低流量水流引入污水渠的設施。
  related: [dry-weather-flow, expedient-connection]
- en: flooding
  zh: 水浸
  synonyms: [flood]
  zhSynonyms: [洪水, 氾濫, 泛濫]
  mainland: [内涝]
  definition: Water covering normally dry ground when rain or tide exceeds the capacity of the drainage.
  definitionZh: 雨量或潮水超出排水能力，淹沒平常乾涸的地面。
  related: [stormwater-storage-tank, flood-barrier]
- en: storm surge
  zh: 風暴潮
  definition: An abnormal rise of the sea caused by a tropical cyclone's winds and low pressure.
  definitionZh: 熱帶氣旋的強風及低氣壓引致海面異常上升。
  related: [flooding, wave-overtopping]
- en: stormwater storage tank
  zh: 蓄洪池
  synonyms: [flood storage tank, detention tank, attenuation tank]
  zhSynonyms: [地下蓄洪池]
  mainland: [雨水调蓄池]
  definition: A tank that holds peak storm flow and releases it once the drains have room.
  definitionZh: 暫存暴雨高峰流量，待渠道有餘量時才排放的水池。
  related: [flooding, weir]
- en: drainage tunnel
  zh: 雨水排放隧道
  synonyms: [stormwater tunnel]
  zhSynonyms: [排水隧道]
  mainland: [排水深隧]
  definition: A tunnel that intercepts hillside runoff and takes it to the sea, bypassing urban drains.
  definitionZh: 截取山坡徑流並繞過市區渠道直接排出大海的隧道。
  related: [flooding, outfall]
- en: river training
  zh: 河道治理
  zhSynonyms: [治河工程]
  mainland: [河道整治]
  definition: Widening, deepening or lining a river so that it carries floods safely.
  definitionZh: 擴闊、挖深河道或加建護面，使洪水安全通過。
  related: [nullah, blue-green-infrastructure]
- en: polder
  zh: 圩區
  synonyms: [village flood protection scheme]
  zhSynonyms: [鄉村防洪計劃]
  definition: Low land enclosed by an embankment and drained by pumps, as at some New Territories villages.
  definitionZh: 以堤壆圍繞並靠水泵排水的低地，見於部分新界鄉村。
  related: [flooding, embankment]
- en: weir
  zh: 堰
  synonyms: [overflow weir]
  zhSynonyms: [溢流堰]
  definition: A low barrier over which water spills, used to control or measure flow.
  definitionZh: 讓水從頂部溢流的矮壩，用以控制或量度流量。
  related: [penstock, stormwater-storage-tank]
- en: penstock
  zh: 水閘
  synonyms: [sluice gate]
  zhSynonyms: [閘門]
  definition: A sliding gate that controls or shuts off flow in a channel or chamber.
  definitionZh: 控制或截斷渠道或井室水流的滑動閘門。
  related: [stoplog, weir]
- en: flap valve
  zh: 拍門
  synonyms: [tidal flap, flap gate]
  zhSynonyms: [瓣閥]
  definition: A hinged cover on an outlet that lets water out and closes against the tide.
  definitionZh: 裝在出水口的鉸接蓋，容許水流出並阻止潮水倒灌。
  related: [outfall, non-return-valve]
- en: stoplog
  zh: 疊樑閘
  mainland: [叠梁闸门]
  definition: Beams dropped into side grooves to close a channel temporarily.
  definitionZh: 放入兩側凹槽以臨時截斷渠道的橫樑。
  related: [penstock, flood-barrier]
- en: bar screen
  zh: 隔篩
  synonyms: [trash screen]
  zhSynonyms: [攔污柵]
  mainland: [格栅]
  definition: A row of bars that catches debris ahead of pumps or treatment units.
  definitionZh: 在水泵或處理設施前攔截雜物的一排柵條。
  related: [sewage-pumping-station, primary-treatment]
- en: flood barrier
  zh: 擋水板
  synonyms: [flood gate, flood board, demountable flood barrier]
  zhSynonyms: [防洪閘, 防水閘]
  mainland: [防汛挡板]
  definition: A panel or gate placed across an entrance to keep floodwater out.
  definitionZh: 橫置於入口以阻擋洪水的板或閘。
  related: [flooding, storm-surge]
- en: blue-green infrastructure
  zh: 藍綠排水建設
  synonyms: [sustainable drainage system, sponge city]
  zhSynonyms: [海綿城市, 藍綠建設]
  definition: Drainage that uses planting, ponds and porous surfaces to slow and store rain while improving the surroundings.
  definitionZh: 利用植物、水池及透水表面減慢和蓄存雨水，同時改善環境的排水設施。
  related: [runoff, green-roof]
- en: desilting
  zh: 清理淤泥
  zhSynonyms: [清淤]
  site: [清渠]
  definition: Removing settled mud and grit from drains, culverts or rivers.
  definitionZh: 清除渠道、暗渠或河道內沉積的泥沙。
  related: [high-pressure-water-jetting, sand-trap]
- en: CCTV survey
  zh: 閉路電視渠道檢測
  synonyms: [CCTV drain survey, CCTV inspection]
  zhSynonyms: [閉路電視勘測]
  site: [照渠]
  mainland: [管道CCTV检测]
  definition: Inspection of the inside of a drain with a remotely controlled camera.
  definitionZh: 以遙控攝影機檢查渠管內部。
  related: [blockage, cured-in-place-pipe]
- en: cured-in-place pipe
  zh: 原位固化內襯管
  abbreviations: [CIPP]
  synonyms: [CIPP lining]
  zhSynonyms: [原位固化內搪喉管]
  mainland: [原位固化法]
  definition: A resin-soaked liner inserted in an old pipe and hardened to form a new pipe inside it.
  definitionZh: 把浸透樹脂的軟管放入舊管並固化，在其內形成新管。
  related: [trenchless-method, cctv-survey]
- en: high-pressure water jetting
  zh: 高壓水力通渠
  synonyms: [drain jetting, water jetting]
  zhSynonyms: [高壓通渠]
  mainland: [高压水射流清洗]
  definition: Clearing a drain with a hose and nozzle that deliver water at high pressure.
  definitionZh: 以軟管及噴嘴射出高壓水柱清理渠管。
  related: [blockage, desilting]
- en: blockage
  zh: 淤塞
  synonyms: [blocked drain, choke, choked drain]
  zhSynonyms: [渠管淤塞]
  site: [塞渠]
  mainland: [管道堵塞]
  definition: An obstruction such as grease, debris or roots that stops a drain from flowing.
  definitionZh: 油脂、雜物或樹根等阻礙渠管流水的情況。
  related: [cleaning-eye, high-pressure-water-jetting]
- en: sewage treatment works
  zh: 污水處理廠
  abbreviations: [STW, STP]
  synonyms: [sewage treatment plant, wastewater treatment plant]
  definition: A plant that removes solids and pollutants from sewage before discharge.
  definitionZh: 在排放前去除污水中固體及污染物的設施。
  related: [primary-treatment, secondary-treatment]
- en: sewage pumping station
  zh: 污水泵房
  abbreviations: [SPS]
  zhSynonyms: [污水抽水站]
  mainland: [污水泵站]
  definition: A facility that lifts sewage where it cannot flow on by gravity.
  definitionZh: 在污水不能靠重力流動時把它泵往高處的設施。
  related: [rising-main, wet-well]
- en: primary treatment
  zh: 一級處理
  definition: Sewage treatment by screening, grit removal and settling of solids.
  definitionZh: 以隔篩、除砂及沉澱固體處理污水。
  related: [sedimentation-tank, secondary-treatment]
- en: secondary treatment
  zh: 二級處理
  synonyms: [biological treatment]
  zhSynonyms: [生物處理]
  definition: Sewage treatment in which micro-organisms break down dissolved organic matter.
  definitionZh: 利用微生物分解溶解有機物的污水處理。
  related: [activated-sludge, primary-treatment]
- en: chemically enhanced primary treatment
  zh: 化學強化一級處理
  abbreviations: [CEPT]
  zhSynonyms: [化學輔助一級處理]
  definition: Primary treatment with coagulants added so that more solids settle.
  definitionZh: 加入混凝劑使更多固體沉澱的一級處理。
  related: [primary-treatment, harbour-area-treatment-scheme]
- en: sedimentation tank
  zh: 沉澱池
  synonyms: [settling tank, settlement tank, clarifier]
  zhSynonyms: [沉澱缸]
  definition: A tank in which water moves slowly enough for suspended solids to sink.
  definitionZh: 讓水緩慢流動使懸浮固體下沉的水池。
  related: [sludge, suspended-solids]
- en: activated sludge
  zh: 活性污泥
  definition: An aerated mass of micro-organisms that consumes the organic matter in sewage.
  definitionZh: 經曝氣並能分解污水中有機物的微生物群體。
  related: [secondary-treatment, membrane-bioreactor]
- en: membrane bioreactor
  zh: 膜生物反應器
  abbreviations: [MBR]
  zhSynonyms: [薄膜生物反應器]
  definition: A compact process that combines biological treatment with membrane filtration.
  definitionZh: 結合生物處理與薄膜過濾的緊湊式處理工藝。
  related: [activated-sludge, reclaimed-water]
- en: sludge
  zh: 污泥
  synonyms: [sewage sludge]
  chapter: 123I
  definition: The wet solids that settle out of sewage or water during treatment.
  definitionZh: 污水或原水在處理過程中沉澱出來的含水固體。
  related: [sedimentation-tank, septic-tank]
- en: effluent
  zh: 排放水
  synonyms: [treated effluent]
  zhSynonyms: [流出物, 放流水]
  mainland: [出水, 尾水]
  definition: Liquid discharged from a treatment plant, process or site.
  definitionZh: 由處理設施、工序或地盤排出的液體。
  related: [discharge-licence, sewage]
- en: Harbour Area Treatment Scheme
  zh: 淨化海港計劃
  abbreviations: [HATS]
  definition: The deep tunnel system that takes sewage from both sides of Victoria Harbour to Stonecutters Island for treatment.
  definitionZh: 以深層隧道把維多利亞港兩岸污水輸往昂船洲處理的系統。
  related: [chemically-enhanced-primary-treatment, sewerage]
- en: septic tank
  zh: 化糞池
  chapter: 123I
  definition: A buried tank in which sewage settles and partly decomposes, used where there is no public sewer.
  definitionZh: 讓污水沉澱及局部分解的地下池，用於沒有公共污水渠的地方。
  related: [soakaway, cesspool]
- en: cesspool
  zh: 污水池
  synonyms: [cesspit, sewage holding tank]
  chapter: 123I
  definition: A sealed tank that stores sewage until a tanker empties it.
  definitionZh: 貯存污水以待吸糞車抽走的密封池。
  related: [septic-tank, sewage]
- en: grease trap
  zh: 隔油池
  synonyms: [grease interceptor]
  zhSynonyms: [隔油缸, 隔油井]
  mainland: [隔油器]
  definition: A baffled tank that holds back fat and oil from kitchen waste water.
  definitionZh: 設有隔板以截留廚房廢水中油脂的池。
  related: [petrol-interceptor, blockage]
- en: petrol interceptor
  zh: 截油器
  synonyms: [oil interceptor, oil separator]
  zhSynonyms: [汽油截流器, 集油器]
  mainland: [油水分离器]
  definition: A chambered tank that separates fuel and oil from the drainage of car parks and workshops.
  definitionZh: 把停車場及工場排水中的燃油和機油分隔出來的多格池。
  related: [grease-trap, surface-water]
- en: sump pit
  zh: 集水坑
  synonyms: [sump, sump well]
  zhSynonyms: [集水池]
  site: [泵井]
  definition: A low pit that collects water to be pumped away.
  definitionZh: 收集積水以便泵走的低位坑。
  related: [sump-pump, catchpit]
- en: sump pump
  zh: 集水坑泵
  zhSynonyms: [集水井泵, 排水泵]
  mainland: [潜污泵]
  definition: A pump, usually started by a level switch, that empties a sump pit.
  definitionZh: 抽走集水坑積水的泵，通常由水位開關啟動。
  related: [sump-pit, non-return-valve]
- en: wet well
  zh: 濕井
  mainland: [泵站集水池]
  definition: The pumping station chamber that receives the incoming flow and from which the pumps draw.
  definitionZh: 泵房內接收來水並供水泵抽吸的井室。
  related: [sewage-pumping-station, bar-screen]
- en: plumbing
  zh: 水管工程
  abbreviations: [P&D]
  synonyms: [plumbing works, plumbing and drainage, plumbing installation]
  zhSynonyms: [水喉工程, 供水及排水]
  site: [水喉]
  mainland: [给排水]
  definition: The pipes, tanks and fittings that supply water in a building and take it away.
  definitionZh: 在建築物內供水及排水的管道、水缸和裝置。
  related: [inside-service, licensed-plumber]
- en: soil pipe
  zh: 便溺污水管
  abbreviations: [SP]
  zhSynonyms: [糞管]
  site: [糞喉, 屎渠]
  mainland: [污水管]
  chapter: 123I
  definition: A pipe that carries the discharge of water closets and urinals.
  definitionZh: 輸送水廁及尿盆排放物的管道。
  related: [waste-pipe, soil-fitment]
- en: waste pipe
  zh: 廢水管
  abbreviations: [WP]
  site: [去水喉, 污水喉]
  chapter: 123I
  definition: A pipe that carries used water from basins, sinks, baths and showers.
  definitionZh: 輸送洗手盆、洗滌盆、浴缸及淋浴用後廢水的管道。
  related: [soil-pipe, waste-fitment]
- en: rainwater pipe
  zh: 雨水管
  abbreviations: [RWP]
  synonyms: [rain water pipe, downpipe, downspout]
  site: [雨水喉]
  mainland: [落水管, 雨落管]
  chapter: 123I
  definition: A pipe that brings rainwater down from a roof or balcony.
  definitionZh: 把屋頂或露台雨水引至地面的管道。
  related: [rainwater-outlet, gutter]
- en: ventilating pipe
  zh: 通風管
  abbreviations: [VP]
  synonyms: [vent pipe, vent stack]
  zhSynonyms: [通氣管, 排氣管]
  site: [透氣喉, 氣喉]
  definition: A pipe open above the roof that releases foul air and balances pressure in drains.
  definitionZh: 開口高於屋頂的管道，用以排出渠氣及平衡渠內氣壓。
  related: [anti-syphonage-pipe, wire-balloon]
- en: anti-syphonage pipe
  zh: 反虹吸管
  abbreviations: [ASP]
  synonyms: [anti-siphonage pipe]
  site: [反虹吸喉]
  mainland: [器具通气管]
  chapter: 123I
  definition: A pipe that admits air just beyond a trap so that its seal is not sucked out.
  definitionZh: 在隔氣彎管下游引入空氣、防止水封被抽走的管道。
  related: [water-seal, ventilating-pipe]
- en: stack
  zh: 直立排水管
  synonyms: [soil stack, drainage stack, soil and waste stack]
  zhSynonyms: [主渠管, 立管]
  site: [企身喉, 大喉]
  mainland: [排水立管]
  definition: The main vertical drainage pipe that receives the branches of each floor.
  definitionZh: 接收各樓層支管排水的主要垂直渠管。
  related: [branch-pipe, soil-pipe]
- en: branch pipe
  zh: 支管
  zhSynonyms: [分支喉管]
  site: [支喉]
  definition: A pipe that links one or more fitments to a stack or main.
  definitionZh: 把一個或多個設備連接至立管或主管的管道。
  related: [stack, tee]
- en: one-pipe system
  zh: 單管系統
  mainland: [污废合流]
  definition: Building drainage in which soil and waste share one stack, with separate venting.
  definitionZh: 便溺污水與廢水共用一條立管並另設通氣管的樓宇排水系統。
  related: [two-pipe-system, stack]
- en: two-pipe system
  zh: 雙管系統
  mainland: [污废分流]
  definition: Building drainage with separate stacks for soil and for waste.
  definitionZh: 便溺污水與廢水分用不同立管的樓宇排水系統。
  related: [one-pipe-system, stack]
- en: trap
  zh: 隔氣彎管
  synonyms: [U-trap, P-trap, S-trap]
  zhSynonyms: [U型隔氣, 隔氣, 聚水器, U型隔氣彎管, U形隔氣彎管]
  site: [U型喉]
  mainland: [存水弯]
  definition: A bend or vessel under a fitment that holds water to block foul air.
  definitionZh: 設於潔具下方、藉存水阻隔渠氣的彎管或容器。
  related: [water-seal, bottle-trap]
- en: bottle trap
  zh: 樽形隔氣
  zhSynonyms: [樽型隔氣彎管]
  mainland: [瓶式存水弯]
  definition: A compact trap with a bowl that unscrews for cleaning, used under basins.
  definitionZh: 底部可旋開清理的小型隔氣，用於洗手盆下。
  related: [trap, wash-basin]
- en: anti-syphonage trap
  zh: 反虹吸隔氣
  synonyms: [anti-siphon trap, resealing trap]
  mainland: [防虹吸存水弯]
  definition: A trap that lets in air or keeps reserve water so that suction does not break its seal.
  definitionZh: 可引入空氣或保留儲水，使水封不被抽吸破壞的隔氣。
  related: [trap, anti-syphonage-pipe]
- en: water seal
  zh: 水封
  synonyms: [trap seal]
  definition: The water held in a trap as a barrier to drain gases.
  definitionZh: 留在隔氣彎管內以阻擋渠氣的水。
  related: [trap, floor-drain]
- en: floor drain
  zh: 地台排水口
  abbreviations: [FD]
  zhSynonyms: [地面排水口]
  site: [地台去水, 地台去水位]
  mainland: [地漏]
  definition: A grated, trapped outlet that takes water from a floor.
  definitionZh: 設有格柵及隔氣、用以排走地台積水的出口。
  related: [water-seal, trap]
- en: back inlet gully
  zh: 後入式集水溝
  abbreviations: [BIG, BIGT]
  synonyms: [back inlet gully trap, trapped gully]
  definition: A trapped gully that receives a waste or rainwater pipe below its grating and above its seal.
  definitionZh: 在格柵之下、水封之上接入廢水管或雨水管的隔氣集水溝。
  related: [gully, waste-pipe]
- en: cleaning eye
  zh: 清理孔
  abbreviations: [CE]
  synonyms: [rodding eye, cleanout]
  zhSynonyms: [通渠孔]
  site: [生口]
  mainland: [清扫口, 检查口]
  chapter: 123I
  definition: A capped opening in a drain through which blockages can be cleared.
  definitionZh: 渠管上設有封蓋的開口，供清除淤塞。
  related: [blockage, stack]
- en: rainwater outlet
  zh: 雨水排水口
  abbreviations: [RWO]
  synonyms: [roof outlet, roof drain]
  site: [天台去水位]
  mainland: [雨水斗]
  definition: A grated fitting that leads water from a roof into a rainwater pipe.
  definitionZh: 把屋頂雨水引入雨水管的有格柵配件。
  related: [rainwater-pipe, siphonic-drainage]
- en: gutter
  zh: 簷溝
  synonyms: [eaves gutter]
  zhSynonyms: [雨水槽]
  site: [水槽]
  mainland: [天沟, 檐沟]
  definition: A channel along a roof edge or valley that collects rainwater.
  definitionZh: 沿屋頂邊緣或凹處收集雨水的槽。
  related: [rainwater-pipe, hopper-head]
- en: hopper head
  zh: 水斗
  synonyms: [rainwater head]
  zhSynonyms: [漏斗形集水器]
  mainland: [落水斗]
  definition: A funnel on top of a downpipe that receives flow from gutters or other pipes.
  definitionZh: 裝在落水管頂部、承接簷溝或其他管道來水的漏斗。
  related: [gutter, rainwater-pipe]
- en: fresh air inlet
  zh: 鮮風入口
  abbreviations: [FAI]
  zhSynonyms: [新鮮空氣入口]
  definition: In drainage, a low-level vent at a trapped manhole that lets air into the foul drains.
  definitionZh: 在排水系統中，設於隔氣沙井、讓空氣進入髒水渠的低位通風口。
  related: [terminal-manhole, ventilating-pipe]
- en: air admittance valve
  zh: 吸氣閥
  abbreviations: [AAV]
  zhSynonyms: [進氣閥]
  definition: A one-way valve that lets air into drainage pipes without letting foul air out.
  definitionZh: 讓空氣進入排水管而不讓渠氣外洩的單向閥。
  related: [ventilating-pipe, water-seal]
- en: wire balloon
  zh: 通氣帽
  synonyms: [vent cowl, balloon grating]
  definition: A cage on the open end of a vent pipe that keeps out birds and debris.
  definitionZh: 裝在通風管口以阻擋雀鳥及雜物的網罩。
  related: [ventilating-pipe, stack]
- en: same-floor drainage
  zh: 同層排水
  definition: A layout that keeps a flat's drainage branches within its own storey, often in a sunken slab.
  definitionZh: 把單位的排水支管設於本層之內的布置，常配合沉箱式樓板。
  related: [branch-pipe, floor-drain]
- en: siphonic drainage
  zh: 虹吸式排水
  synonyms: [syphonic drainage]
  mainland: [虹吸雨水系统]
  definition: Roof drainage whose outlets exclude air so that small pipes run full under suction.
  definitionZh: 排水口阻止空氣進入，使細管在負壓下滿流的屋頂排水方式。
  related: [rainwater-outlet, rainwater-pipe]
- en: water test
  zh: 注水測試
  synonyms: [drain water test]
  site: [試水]
  mainland: [闭水试验, 灌水试验]
  definition: A leak test in which a plugged drain is filled with water and the drop in level is measured.
  definitionZh: 封堵渠管並注滿水，再量度水位下降的滲漏測試。
  related: [air-test, hydrostatic-test]
- en: air test
  zh: 空氣測試
  zhSynonyms: [氣壓測試]
  mainland: [闭气试验]
  definition: A leak test in which a sealed drain must hold a small air pressure for a set time.
  definitionZh: 要求密封渠管在指定時間內保持輕微氣壓的滲漏測試。
  related: [water-test, smoke-test]
- en: smoke test
  zh: 煙霧測試
  mainland: [烟雾试验]
  definition: Blowing smoke into drainage pipes to reveal leaks or wrong connections.
  definitionZh: 把煙霧送入渠管以顯示滲漏或錯駁的位置。
  related: [air-test, dye-test]
- en: dye test
  zh: 色水測試
  synonyms: [colour water test, dye tracing]
  zhSynonyms: [色粉測試]
  site: [試色水]
  mainland: [染色试验]
  definition: Pouring coloured water into a drain to trace its route or the source of seepage.
  definitionZh: 把色水倒入渠管以追查其走向或滲水源頭。
  related: [water-seepage, expedient-connection]
- en: ball test
  zh: 通球測試
  mainland: [通球试验]
  definition: Passing a ball through a drain to prove that the bore is clear.
  definitionZh: 讓圓球通過渠管，以證明管內暢通。
  related: [water-test, blockage]
- en: water supply
  zh: 供水
  zhSynonyms: [供水系統]
  site: [來水]
  mainland: [给水]
  definition: The provision of fresh or flushing water through pipes.
  definitionZh: 經管道供應食水或沖廁水。
  related: [fresh-water, flushing-water]
- en: fresh water
  zh: 食水
  abbreviations: [FW]
  synonyms: [potable water, drinking water]
  zhSynonyms: [淡水, 飲用水]
  mainland: [自来水, 生活饮用水]
  definition: Treated mains water fit for drinking and washing.
  definitionZh: 經處理並適合飲用及洗滌的自來水。
  related: [flushing-water, water-treatment-works]
- en: flushing water
  zh: 沖廁水
  synonyms: [flush water, salt water, seawater flushing]
  zhSynonyms: [沖廁用水, 海水沖廁]
  site: [鹹水, 廁所水]
  definition: Water supplied in separate pipes for toilets, mostly seawater in Hong Kong.
  definitionZh: 以獨立管道供應的沖廁用水，在香港多為海水。
  related: [flushing-cistern, temporary-mains-water-for-flushing]
- en: temporary mains water for flushing
  zh: 臨時淡水沖廁
  abbreviations: [TMF]
  synonyms: [temporary mains fresh water for flushing]
  zhSynonyms: [淡水沖廁]
  definition: Fresh water allowed for flushing where no seawater or other flushing supply is available.
  definitionZh: 在沒有海水或其他沖廁水供應的地方獲准用作沖廁的淡水。
  related: [flushing-water, reclaimed-water]
- en: reclaimed water
  zh: 再造水
  synonyms: [recycled water]
  zhSynonyms: [循環再用水]
  mainland: [再生水, 中水]
  definition: Sewage effluent treated further for flushing and other non-potable uses.
  definitionZh: 經進一步處理、供沖廁及其他非飲用用途的排放水。
  related: [grey-water, flushing-water]
- en: grey water
  zh: 洗盥污水
  synonyms: [gray water, greywater]
  zhSynonyms: [中水, 灰水]
  definition: Used water from baths, basins and sinks, which can be treated for reuse.
  definitionZh: 來自浴缸、洗手盆及洗滌盆，經處理後可重用的水。
  related: [reclaimed-water, waste-pipe]
- en: rainwater harvesting
  zh: 雨水回收
  zhSynonyms: [雨水收集]
  mainland: [雨水回用]
  definition: Collecting and treating rain for irrigation or other non-potable uses.
  definitionZh: 收集及處理雨水，作灌溉或其他非飲用用途。
  related: [grey-water, green-building]
- en: waterworks
  zh: 水務設施
  zhSynonyms: [水務工程]
  chapter: "102"
  definition: The Water Authority's reservoirs, plants, mains and gathering grounds.
  definitionZh: 水務監督的水塘、廠房、總水管及集水區等設施。
  related: [water-authority, water-main]
- en: reservoir
  zh: 水塘
  synonyms: [impounding reservoir]
  zhSynonyms: [水庫]
  definition: A lake formed by a dam to store untreated water.
  definitionZh: 以堤壩圍成、貯存原水的人工湖。
  related: [catchwater, service-reservoir]
- en: service reservoir
  zh: 配水庫
  abbreviations: [FWSR, SWSR]
  mainland: [高位水池]
  chapter: "499"
  definition: A covered tank on high ground that balances demand and feeds a district by gravity.
  definitionZh: 設於高地的有蓋水池，用以調節需求並靠重力向區內供水。
  related: [water-main, reservoir]
- en: catchwater
  zh: 引水道
  mainland: [引水渠]
  definition: A channel along a hillside that intercepts streams and leads them to a reservoir.
  definitionZh: 沿山坡截取溪水並引往水塘的渠道。
  related: [gathering-ground, reservoir]
- en: gathering ground
  zh: 集水區
  abbreviations: [WGG]
  synonyms: [water gathering ground]
  mainland: [水源保护区]
  chapter: "102"
  definition: Land from which rain is collected for water supply, where works are strictly controlled against pollution.
  definitionZh: 收集雨水作供水用途的土地，區內工程受嚴格管制以防污染。
  related: [catchwater, reservoir]
- en: water treatment works
  zh: 濾水廠
  abbreviations: [WTW]
  synonyms: [water treatment plant]
  mainland: [自来水厂, 净水厂]
  definition: A plant that clarifies, filters and disinfects raw water for drinking.
  definitionZh: 把原水澄清、過濾及消毒成為食水的設施。
  related: [fresh-water, service-reservoir]
- en: desalination
  zh: 海水化淡
  mainland: [海水淡化]
  definition: Producing fresh water from seawater, at Tseung Kwan O by reverse osmosis.
  definitionZh: 把海水製成淡水；將軍澳的廠房採用逆滲透技術。
  related: [fresh-water, water-treatment-works]
- en: Dongjiang water
  zh: 東江水
  definition: Raw water imported from the Dongjiang in Guangdong, Hong Kong's main source of fresh water.
  definitionZh: 從廣東東江輸入的原水，是香港淡水的主要來源。
  related: [reservoir, water-treatment-works]
- en: water main
  zh: 總水管
  synonyms: [main, government main, town main]
  zhSynonyms: [政府水管, 供水幹管]
  site: [街喉, 大水喉]
  mainland: [市政给水管]
  chapter: "102"
  definition: A pipe of the public network that distributes water to premises.
  definitionZh: 公共供水網絡中把水輸往各處所的管道。
  related: [connection-to-the-main, water-main-burst]
- en: inside service
  zh: 內部供水系統
  zhSynonyms: [內部供水設備]
  site: [內喉]
  chapter: "102"
  definition: The private pipes and fittings that supply premises from the connection to the main, other than for firefighting.
  definitionZh: 由總水管接駁裝配起向處所供水的私人喉管及裝置，不包括消防供水系統。
  related: [communal-service, licensed-plumber]
- en: communal service
  zh: 公用供水系統
  site: [公家喉]
  chapter: "102"
  definition: The part of a building's water supply pipework shared by more than one consumer.
  definitionZh: 樓宇供水管道中由多於一名用戶共用的部分。
  related: [inside-service, master-meter]
- en: connection to the main
  zh: 總水管接駁裝配
  synonyms: [connexion to the main, service connection]
  zhSynonyms: [供水接駁]
  chapter: "102"
  definition: The control valve and pipe that link a building's supply to the government main.
  definitionZh: 把樓宇供水系統連接至政府總水管的控制閥及喉管。
  related: [water-main, inside-service]
- en: licensed plumber
  zh: 持牌水喉匠
  abbreviations: [LP]
  site: [持牌水喉師傅]
  chapter: "102"
  definition: A person licensed by the Water Authority to build, alter and repair inside services and fire services.
  definitionZh: 獲水務監督發牌，可建造、更改及修理內部供水系統和消防供水系統的人。
  related: [form-wwo-46, inside-service]
- en: Form WWO 46
  zh: 水務表格WWO 46
  abbreviations: [WWO 46]
  definition: The form on which a licensed plumber seeks permission to start plumbing works, lists the materials and reports completion.
  definitionZh: 持牌水喉匠用以申請展開水管工程、申報物料及報告完工的表格。
  related: [licensed-plumber, form-wwo-542]
- en: Form WWO 542
  zh: 水務表格WWO 542
  abbreviations: [WWO 542]
  definition: The form for applying for a water supply, submitted with the plumbing proposal.
  definitionZh: 申請供水的表格，連同水管工程計劃一併遞交。
  related: [form-wwo-46, vertical-plumbing-line-diagram]
- en: general acceptance
  zh: 一般認可
  abbreviations: [GA]
  definition: The Water Supplies Department's advance approval of a pipe or fitting product for use in plumbing.
  definitionZh: 水務署對喉管或裝置產品可用於水管工程的預先認可。
  related: [pipe-fitting, form-wwo-46]
- en: vertical plumbing line diagram
  zh: 垂直水管路線圖
  abbreviations: [VPLD]
  mainland: [给水系统图]
  definition: A schematic of a building's tanks, pumps, meters and pipes floor by floor, submitted for approval.
  definitionZh: 逐層顯示樓宇水缸、水泵、水錶及喉管以供審批的示意圖。
  related: [form-wwo-542, inside-service]
- en: water meter
  zh: 水錶
  synonyms: [meter]
  zhSynonyms: [水表]
  chapter: "102"
  definition: A device that records the volume of water supplied to a consumer.
  definitionZh: 記錄用戶用水量的儀器。
  related: [master-meter, check-meter]
- en: master meter
  zh: 總水錶
  mainland: [总表]
  definition: A meter on a development's incoming supply, compared with individual meters to detect losses.
  definitionZh: 裝在屋苑總入水管的水錶，與各分錶比較以偵測失水。
  related: [water-meter, leak-detection]
- en: check meter
  zh: 檢測錶
  zhSynonyms: [檢測水錶]
  definition: A meter fitted at a reserved position to check consumption or waste rather than for billing.
  definitionZh: 裝於預留位置、用以查核用水或浪費情況而非收費的水錶。
  related: [water-meter, master-meter]
- en: direct supply system
  zh: 直接供水系統
  mainland: [市政直供]
  definition: A system that feeds taps by mains pressure without storage or pumping.
  definitionZh: 不經水缸或水泵、直接靠總水管壓力供水的系統。
  related: [indirect-supply-system, water-pressure]
- en: indirect supply system
  zh: 間接供水系統
  synonyms: [sump and pump system]
  mainland: [二次供水]
  definition: A system that feeds taps through storage tanks and pumps, usual in tall buildings.
  definitionZh: 經水缸及水泵供水的系統，常用於高樓。
  related: [sump-tank, roof-tank]
- en: water tank
  zh: 水箱
  synonyms: [storage tank, storage cistern]
  zhSynonyms: [貯水箱, 儲水缸]
  site: [水缸]
  definition: A concrete or fibreglass container that stores water in a building.
  definitionZh: 在建築物內貯水的混凝土或玻璃纖維容器。
  related: [roof-tank, float-valve]
- en: roof tank
  zh: 天台水箱
  zhSynonyms: [天台貯水箱]
  site: [天台水缸]
  mainland: [屋顶水箱]
  definition: A tank at the top of a building that supplies the floors below by gravity.
  definitionZh: 設於樓頂、靠重力向下面樓層供水的水箱。
  related: [downfeed-pipe, sump-tank]
- en: sump tank
  zh: 地下水箱
  synonyms: [suction tank, transfer tank]
  site: [地下水缸]
  mainland: [低位水箱]
  definition: A low-level tank filled from the main, from which water is pumped to the roof.
  definitionZh: 由總水管注水的低位水箱，其水再被泵上天台。
  related: [upfeed-pump, roof-tank]
- en: break pressure tank
  zh: 減壓水箱
  abbreviations: [BPT]
  synonyms: [break tank]
  zhSynonyms: [減壓缸]
  definition: An intermediate tank open to the air that limits water pressure on lower floors.
  definitionZh: 與大氣相通的中途水箱，用以限制較低樓層的水壓。
  related: [pressure-reducing-valve, water-pressure]
- en: booster pump
  zh: 增壓泵
  zhSynonyms: [加壓泵]
  definition: A pump that raises water pressure, typically for the floors just below the roof tank.
  definitionZh: 提高水壓的泵，多用於緊接天台水箱的樓層。
  related: [pressure-vessel, water-pressure]
- en: upfeed pump
  zh: 上水泵
  synonyms: [transfer pump]
  mainland: [提升泵]
  definition: A pump that lifts water from the sump tank to the roof tank.
  definitionZh: 把水由地下水箱送上天台水箱的泵。
  related: [sump-tank, pump-head]
- en: pressure vessel
  zh: 壓力容器
  synonyms: [pneumatic tank]
  zhSynonyms: [壓力缸]
  mainland: [气压罐]
  definition: A closed vessel that holds fluid under pressure. In plumbing, its air cushion steadies a boosted supply.
  definitionZh: 盛載受壓流體的密閉容器；在供水系統中以氣墊穩定水壓。
  related: [booster-pump, water-hammer]
- en: pump head
  zh: 揚程
  synonyms: [total head]
  zhSynonyms: [水泵揚程]
  definition: The energy that a pump gives to water, expressed as a height of water.
  definitionZh: 水泵給予水的能量，以水柱高度表示。
  related: [head-loss, flow-rate]
- en: water pressure
  zh: 水壓
  zhSynonyms: [供水壓力]
  definition: The force per unit area exerted by water, in pipes usually stated in bar or metres head.
  definitionZh: 水在每單位面積施加的力，在管道中多以巴或米水頭表示。
  related: [booster-pump, pressure-reducing-valve]
- en: flow rate
  zh: 流量
  definition: The volume of fluid passing a point per unit time.
  definitionZh: 每單位時間通過某點的流體體積。
  related: [loading-unit, head-loss]
- en: head loss
  zh: 水頭損失
  synonyms: [friction loss]
  definition: The pressure lost to friction and turbulence as water passes through pipes and fittings.
  definitionZh: 水流經喉管及配件時因摩擦和紊流而損失的壓力。
  related: [pump-head, hydraulic-gradient]
- en: water hammer
  zh: 水錘
  synonyms: [pressure surge]
  zhSynonyms: [水鎚, 水擊]
  definition: A pressure shock in a pipe caused by a sudden change of flow.
  definitionZh: 水流突然改變而在管內引起的壓力衝擊。
  related: [non-return-valve, pressure-vessel]
- en: backflow preventer
  zh: 防回流裝置
  synonyms: [backflow prevention device]
  zhSynonyms: [防止倒流裝置]
  mainland: [倒流防止器]
  definition: A device that stops possibly contaminated water from flowing back into a drinking supply.
  definitionZh: 阻止可能受污染的水倒流入食水系統的裝置。
  related: [non-return-valve, inside-service]
- en: overflow pipe
  zh: 溢流管
  synonyms: [overflow]
  zhSynonyms: [溢水管]
  site: [滿水喉]
  definition: A pipe that carries excess water away when a tank overfills.
  definitionZh: 水箱過滿時排走多餘水量的管道。
  related: [warning-pipe, float-valve]
- en: warning pipe
  zh: 警告管
  zhSynonyms: [溢水警告管]
  mainland: [信号管]
  definition: A small overflow that discharges where it will be seen, showing that a tank's inlet valve has failed.
  definitionZh: 在當眼處排水的小型溢流管，顯示水箱入水閥失靈。
  related: [overflow-pipe, water-tank]
- en: washout
  zh: 沖洗管
  synonyms: [washout valve, washout pipe]
  zhSynonyms: [沖洗閥]
  mainland: [泄水管, 排泥阀]
  definition: A valved outlet at the low point of a tank or main for emptying and cleaning it.
  definitionZh: 設於水箱或水管低點、供排空及清洗的有閥出口。
  related: [water-tank, air-valve]
- en: downfeed pipe
  zh: 落水喉
  synonyms: [down service]
  zhSynonyms: [下給水管]
  definition: A pipe that distributes water downwards from a roof tank.
  definitionZh: 由天台水箱向下配水的管道。
  related: [roof-tank, pressure-reducing-valve]
- en: dead leg
  zh: 死水管段
  synonyms: [dead end]
  site: [死水位]
  mainland: [盲管]
  definition: A length of pipe with little or no flow, in which water stagnates.
  definitionZh: 水流極少或不流動、令水停滯的管段。
  related: [water-safety-plan, pipe-disinfection]
- en: thrust block
  zh: 止推墩
  synonyms: [anchor block]
  zhSynonyms: [止推座]
  mainland: [支墩]
  definition: A concrete block that resists the force of water pressure at a bend, tee or end of a main.
  definitionZh: 在水管彎位、三通或末端抵抗水壓推力的混凝土墩。
  related: [water-main, spigot-and-socket-joint]
- en: valve chamber
  zh: 閥井
  synonyms: [valve pit]
  zhSynonyms: [水掣井]
  mainland: [阀门井]
  definition: A covered pit that gives access to a buried valve.
  definitionZh: 供操作及維修地下閥門的有蓋井。
  related: [gate-valve, water-main]
- en: hydrostatic test
  zh: 水壓測試
  synonyms: [hydraulic test, pressure test]
  zhSynonyms: [壓力測試]
  site: [試磅, 磅水]
  mainland: [水压试验, 打压]
  definition: Holding water in pipework above its working pressure to prove strength and tightness.
  definitionZh: 把管道內的水加壓至高於工作壓力並保持，以驗證強度及密封性。
  related: [water-test, pipe-disinfection]
- en: pipe disinfection
  zh: 水管消毒
  synonyms: [sterilisation, chlorination]
  mainland: [管道冲洗消毒]
  definition: Cleaning new or repaired fresh water pipes with chlorinated water before use.
  definitionZh: 新裝或經修理的食水管在使用前以含氯的水消毒。
  related: [water-sampling, hydrostatic-test]
- en: water sampling
  zh: 抽取水樣本
  synonyms: [water quality test]
  zhSynonyms: [食水取樣]
  site: [驗水, 抽水辦]
  mainland: [水质取样]
  definition: Taking water from a supply for laboratory tests of bacteria and metals such as lead.
  definitionZh: 從供水系統取水，化驗細菌及鉛等金屬的含量。
  related: [pipe-disinfection, water-safety-plan]
- en: water safety plan
  zh: 水安全計劃
  abbreviations: [WSP, WSPB]
  zhSynonyms: [建築物水安全計劃]
  definition: A plan that identifies contamination risks in a water system and sets routine checks to control them.
  definitionZh: 找出供水系統的污染風險並訂定日常檢查以作控制的計劃。
  related: [water-sampling, dead-leg]
- en: leak detection
  zh: 測漏
  zhSynonyms: [滲漏檢測]
  site: [查漏, 聽漏]
  mainland: [检漏]
  definition: Locating escapes from pipes by acoustic, flow or pressure methods.
  definitionZh: 以聲學、流量或壓力方法找出水管漏水位置。
  related: [water-intelligent-network, master-meter]
- en: water main burst
  zh: 水管爆裂
  synonyms: [burst main, burst pipe]
  site: [爆水喉, 爆喉]
  mainland: [爆管]
  definition: A sudden rupture of a pressurised water pipe.
  definitionZh: 受壓水管突然破裂。
  related: [water-suspension, water-main]
- en: Water Intelligent Network
  zh: 智管網
  abbreviations: [WIN]
  definition: The Water Supplies Department's division of its network into metered districts to monitor and reduce water loss.
  definitionZh: 水務署把供水管網劃分為多個監測區域，以監察及減少失水的系統。
  related: [leak-detection, water-main]
- en: under-pressure tapping
  zh: 帶壓開孔
  synonyms: [hot tapping, live tapping]
  zhSynonyms: [不停水接駁]
  definition: Making a branch connection to a live main without shutting off the supply.
  definitionZh: 在不停水的情況下為運作中的水管加設分支。
  related: [connection-to-the-main, water-suspension]
- en: water suspension
  zh: 暫停供水
  synonyms: [suspension of water supply]
  zhSynonyms: [停水]
  definition: A planned or emergency shut-off of the supply for connection or repair work.
  definitionZh: 因接駁或維修而按計劃或緊急停止供水。
  related: [water-main-burst, stopcock]
- en: Water Efficiency Labelling Scheme
  zh: 用水效益標籤計劃
  abbreviations: [WELS]
  mainland: [水效标识]
  definition: The Water Supplies Department's scheme that grades taps, showers and other products by water consumption.
  definitionZh: 水務署按耗水量為水龍頭、花灑等產品評級的計劃。
  related: [flow-controller, tap]
- en: loading unit
  zh: 負荷單位
  abbreviations: [LU]
  mainland: [给水当量]
  definition: A weighting given to each appliance to estimate simultaneous demand when sizing pipes.
  definitionZh: 給予每件用水器具的權數，用以估算同時用水量及釐定管徑。
  related: [flow-rate, nominal-diameter]
- en: water heater
  zh: 熱水器
  site: [熱水爐]
  definition: An electric or gas appliance that heats water, either instantly or in a storage tank.
  definitionZh: 以電力或氣體把水加熱的器具，分即熱式及儲水式。
  related: [mixer-tap, shower]
- en: valve
  zh: 閥門
  zhSynonyms: [閥, 活門]
  site: [掣, 水掣, 嘩佬]
  definition: A device that starts, stops or regulates flow in a pipe.
  definitionZh: 開啟、截斷或調節管內流量的裝置。
  related: [gate-valve, ball-valve, non-return-valve]
- en: gate valve
  zh: 閘閥
  abbreviations: [GV]
  synonyms: [sluice valve]
  site: [閘掣]
  definition: An isolating valve with a wedge that moves across the bore.
  definitionZh: 以楔形閘板橫切管孔來截流的閥門。
  related: [valve, butterfly-valve]
- en: stopcock
  zh: 水掣
  synonyms: [stop valve, stop tap]
  zhSynonyms: [斷流閥]
  site: [總水掣, 總掣]
  definition: A valve that shuts off the water supply to a flat or fitting.
  definitionZh: 截斷單位或裝置供水的閥門。
  related: [valve, water-meter]
- en: ball valve
  zh: 球閥
  site: [波掣]
  definition: A quarter-turn valve with a bored ball. In tank work the name also means a float valve.
  definitionZh: 以帶孔球體轉動九十度開關的閥門；此英文名稱在水箱工程中亦指浮球閥。
  related: [float-valve, valve]
- en: float valve
  zh: 浮球閥
  synonyms: [ball float valve, ballcock]
  site: [浮波, 波曲, 浮波掣]
  definition: An inlet valve that a float closes when a tank reaches its set level.
  definitionZh: 水箱達到設定水位時由浮球關閉的入水閥。
  related: [water-tank, overflow-pipe]
- en: butterfly valve
  zh: 蝶閥
  zhSynonyms: [蝶形閥]
  site: [蝴蝶掣]
  definition: A compact valve with a disc that rotates within the bore.
  definitionZh: 以圓碟在管孔內轉動來開關的緊湊型閥門。
  related: [gate-valve, valve]
- en: globe valve
  zh: 截止閥
  zhSynonyms: [球形閥]
  definition: A valve that lowers a plug on to a seat, suited to regulating flow.
  definitionZh: 把閥瓣壓向閥座的閥門，適合調節流量。
  related: [gate-valve, stopcock]
- en: non-return valve
  zh: 止回閥
  abbreviations: [NRV]
  synonyms: [check valve, reflux valve, one-way valve]
  zhSynonyms: [單向閥]
  site: [單流掣]
  definition: A valve that permits flow in one direction only.
  definitionZh: 只容許單一方向流動的閥門。
  related: [backflow-preventer, water-hammer]
- en: pressure reducing valve
  zh: 減壓閥
  abbreviations: [PRV]
  site: [減壓掣]
  definition: A valve that automatically lowers the pressure downstream to a set value.
  definitionZh: 自動把下游壓力降至設定值的閥門。
  related: [break-pressure-tank, water-pressure]
- en: air valve
  zh: 排氣閥
  synonyms: [air release valve]
  zhSynonyms: [放氣閥]
  site: [風掣]
  definition: A valve at a high point of a pipeline that releases trapped air or admits air during emptying.
  definitionZh: 設於管道高點、排出積氣或在放水時進氣的閥門。
  related: [washout, rising-main]
- en: angle valve
  zh: 角閥
  site: [角掣, 曲尺掣]
  definition: A small right-angled valve that isolates a tap or cistern.
  definitionZh: 用以截斷水龍頭或沖廁水箱供水的小型直角閥門。
  related: [flexible-hose, stopcock]
- en: thermostatic mixing valve
  zh: 恆溫混合閥
  abbreviations: [TMV]
  mainland: [恒温混水阀]
  definition: A valve that blends hot and cold water to a steady temperature to prevent scalding.
  definitionZh: 把冷熱水混合至穩定溫度以防燙傷的閥門。
  related: [mixer-tap, water-heater]
- en: strainer
  zh: 隔濾器
  synonyms: [Y-strainer]
  zhSynonyms: [過濾器]
  site: [隔篩, 沙隔]
  definition: A fitting with a mesh that catches grit ahead of a pump, meter or valve.
  definitionZh: 裝在水泵、水錶或閥門前，以濾網截留砂粒的配件。
  related: [pressure-reducing-valve, water-meter]
- en: pipe
  zh: 喉管
  synonyms: [pipework, piping, pipeline, water pipe]
  zhSynonyms: [管道, 水管]
  site: [喉, 水喉]
  chapter: 123F
  definition: A tube that conveys water, sewage, gas or another fluid.
  definitionZh: 輸送水、污水、氣體或其他流體的管。
  related: [pipe-fitting, nominal-diameter]
- en: pipe fitting
  zh: 喉管配件
  synonyms: [plumbing fitting]
  zhSynonyms: [管件]
  site: [喉件]
  definition: A component that joins pipes or changes their direction or size.
  definitionZh: 用以連接喉管或改變其方向或大小的部件。
  related: [elbow, tee, reducer]
- en: ductile iron pipe
  zh: 球墨鑄鐵管
  abbreviations: [DI]
  synonyms: [DI pipe]
  zhSynonyms: [延性鐵管]
  site: [DI喉]
  definition: A strong, tough iron pipe, usually lined, for water mains and large risers.
  definitionZh: 強韌並通常設有內搪層的鐵管，用於總水管及大型立管。
  related: [cast-iron-pipe, spigot-and-socket-joint]
- en: cast iron pipe
  zh: 鑄鐵管
  abbreviations: [CI]
  synonyms: [CI pipe]
  site: [生鐵喉]
  definition: A heavy, rigid, non-combustible iron pipe used for drainage stacks and buried drains.
  definitionZh: 厚重、剛硬且不可燃的鐵管，用於排水立管及地下渠管。
  related: [ductile-iron-pipe, stack]
- en: copper pipe
  zh: 銅管
  synonyms: [copper tube]
  site: [銅喉]
  definition: A corrosion-resistant pipe widely used for hot and cold fresh water.
  definitionZh: 廣泛用於冷熱食水的耐腐蝕喉管。
  related: [compression-fitting, soldering]
- en: uPVC pipe
  zh: 硬聚氯乙烯管
  abbreviations: [uPVC, PVC-U]
  synonyms: [PVC pipe, plastic pipe]
  zhSynonyms: [低塑性聚氯乙烯管]
  site: [膠喉]
  definition: A rigid plastic pipe used for drainage and seawater flushing.
  definitionZh: 用於排水及海水沖廁的硬質塑膠管。
  related: [solvent-cement, flushing-water]
- en: polyethylene pipe
  zh: 聚乙烯管
  abbreviations: [PE, HDPE, MDPE]
  synonyms: [PE pipe, HDPE pipe]
  site: [PE喉]
  definition: A flexible plastic pipe with fused joints for buried water, gas and drainage lines.
  definitionZh: 以熔接方式連接的柔韌塑膠管，用於地下供水、燃氣及排水。
  related: [electrofusion, butt-fusion]
- en: galvanised steel pipe
  zh: 鍍鋅鋼管
  abbreviations: [GI]
  synonyms: [GI pipe, galvanised iron pipe]
  zhSynonyms: [鍍鋅鐵管]
  site: [鉛水喉]
  definition: A zinc-coated steel pipe. The unlined type is no longer allowed for new fresh water plumbing in Hong Kong.
  definitionZh: 表面鍍鋅的鋼管；無內搪層者已不准用於香港新建的食水系統。
  related: [copper-pipe, ptfe-tape]
- en: vitrified clay pipe
  zh: 陶土管
  abbreviations: [VC]
  synonyms: [clay pipe]
  zhSynonyms: [玻化黏土管]
  site: [瓦筒, 缸瓦渠]
  definition: A fired clay pipe that resists chemical attack, used in gravity sewers.
  definitionZh: 耐化學侵蝕的燒製黏土管，用於重力污水渠。
  related: [sewer, pipe-bedding]
- en: precast concrete pipe
  zh: 預製混凝土管
  synonyms: [concrete pipe]
  site: [石屎筒, 石屎渠筒]
  mainland: [钢筋混凝土排水管]
  definition: A factory-made concrete pipe for buried stormwater drains and large sewers.
  definitionZh: 在工廠製造的混凝土管，用於地下雨水渠及大型污水渠。
  related: [stormwater-drain, pipe-jacking]
- en: nominal diameter
  zh: 標稱直徑
  abbreviations: [DN, NB]
  synonyms: [nominal bore, nominal size, pipe size]
  zhSynonyms: [管徑]
  mainland: [公称直径]
  definition: The rounded size by which a pipe and its fittings are designated.
  definitionZh: 用以標示喉管及其配件大小的約整尺寸。
  related: [pipe, pipe-fitting]
- en: elbow
  zh: 彎頭
  synonyms: [pipe bend]
  zhSynonyms: [彎管]
  site: [曲, 曲頭]
  definition: A fitting that turns a pipe through an angle.
  definitionZh: 使喉管轉向的配件。
  related: [tee, pipe-fitting]
- en: tee
  zh: 三通
  synonyms: [tee fitting, T-piece]
  site: [三叉]
  definition: A fitting with three openings that forms a branch.
  definitionZh: 有三個接口、用以分支的配件。
  related: [elbow, branch-pipe]
- en: reducer
  zh: 異徑管
  synonyms: [taper]
  zhSynonyms: [大小頭]
  site: [大細頭]
  definition: A fitting that joins pipes of different diameters.
  definitionZh: 連接不同直徑喉管的配件。
  related: [coupling, nominal-diameter]
- en: union
  zh: 活接頭
  synonyms: [pipe union]
  site: [油令]
  mainland: [由任]
  definition: A threaded three-part joint that can be undone without turning either pipe.
  definitionZh: 由三部分組成、無須轉動喉管即可拆開的螺紋接頭。
  related: [coupling, nipple]
- en: coupling
  zh: 管接頭
  synonyms: [pipe coupling, pipe socket]
  site: [梳傑]
  mainland: [管箍, 直接]
  definition: A short sleeve that joins two pipes in line.
  definitionZh: 把兩段喉管直線連接的短套。
  related: [union, reducer]
- en: nipple
  zh: 外螺紋短管
  synonyms: [pipe nipple]
  zhSynonyms: [短接管]
  mainland: [对丝, 外丝接头]
  definition: A short piece of pipe with a male thread at each end.
  definitionZh: 兩端均有外螺紋的短管。
  related: [union, coupling]
- en: flanged joint
  zh: 法蘭接頭
  synonyms: [pipe flange]
  zhSynonyms: [凸緣接頭, 法蘭]
  site: [佛蘭]
  definition: A joint made by bolting two pipe-end discs together over a gasket.
  definitionZh: 在兩個管端圓盤之間夾上墊片，再以螺栓收緊的接頭。
  related: [gasket, puddle-flange]
- en: spigot and socket joint
  zh: 承插接頭
  synonyms: [push-fit joint, bell and spigot joint]
  zhSynonyms: [套接接頭]
  mainland: [承插连接]
  definition: A joint in which a plain pipe end enters the enlarged end of the next, usually with a rubber ring.
  definitionZh: 把平口管端插入下一條管擴大端的接頭，通常以膠圈密封。
  related: [ductile-iron-pipe, thrust-block]
- en: compression fitting
  zh: 壓合式配件
  synonyms: [compression joint]
  zhSynonyms: [壓縮接頭]
  mainland: [卡套式接头]
  definition: A fitting sealed by tightening a nut that squeezes a ring on to the pipe.
  definitionZh: 收緊螺帽把套環壓在喉管上以密封的配件。
  related: [copper-pipe, soldering]
- en: soldering
  zh: 軟焊
  synonyms: [soldered joint, capillary joint]
  zhSynonyms: [錫焊]
  site: [燒錫]
  mainland: [软钎焊]
  definition: Joining copper pipe with a low-melting alloy, which must be lead-free for drinking water.
  definitionZh: 以低熔點合金連接銅管；用於食水管的焊料必須不含鉛。
  related: [copper-pipe, water-sampling]
- en: electrofusion
  zh: 電熔接合
  zhSynonyms: [電熔焊接]
  mainland: [电熔连接]
  definition: Joining polyethylene pipes with a fitting whose built-in wire melts the surfaces together.
  definitionZh: 利用配件內置電熱線把聚乙烯管熔合的方法。
  related: [polyethylene-pipe, butt-fusion]
- en: butt fusion
  zh: 熱熔對接
  zhSynonyms: [對頭熔接]
  definition: Joining plastic pipes by heating their ends on a plate and pressing them together.
  definitionZh: 以熱板加熱塑膠管端後把兩端壓合的方法。
  related: [polyethylene-pipe, electrofusion]
- en: solvent cement
  zh: 溶劑膠黏劑
  synonyms: [solvent weld, PVC glue]
  site: [膠喉膠水]
  mainland: [PVC胶粘剂]
  definition: An adhesive that softens PVC surfaces so that pipe and fitting bond into one.
  definitionZh: 軟化聚氯乙烯表面，使喉管與配件結成一體的黏合劑。
  related: [upvc-pipe, coupling]
- en: PTFE tape
  zh: 螺紋密封帶
  synonyms: [thread seal tape, Teflon tape]
  zhSynonyms: [水喉膠布]
  mainland: [生料带]
  definition: A thin tape wound on pipe threads to seal the joint.
  definitionZh: 纏在喉管螺紋上以密封接口的薄帶。
  related: [nipple, union]
- en: pipe sleeve
  zh: 喉套
  zhSynonyms: [套管, 喉管套筒]
  mainland: [穿墙套管]
  definition: A short larger tube built into a wall or slab for a pipe to pass through.
  definitionZh: 預埋於牆或樓板內、供喉管穿過的較大短管。
  related: [puddle-flange, pipe]
- en: puddle flange
  zh: 止水法蘭
  zhSynonyms: [止水環]
  mainland: [防水翼环]
  definition: A collar on a pipe cast into concrete that blocks seepage along its outside.
  definitionZh: 埋入混凝土的喉管上所設的環板，阻止水沿管外滲漏。
  related: [pipe-sleeve, water-tank]
- en: pipe bracket
  zh: 喉碼
  synonyms: [pipe clip, pipe clamp]
  mainland: [管卡]
  definition: A clip or saddle that holds a pipe to a wall or soffit.
  definitionZh: 把喉管固定於牆身或樓板底的管夾。
  related: [pipe, stack]
- en: flexible hose
  zh: 軟喉
  synonyms: [braided hose]
  zhSynonyms: [軟管]
  definition: A short bendable tube that connects a tap or cistern to the fixed pipework.
  definitionZh: 把水龍頭或沖廁水箱接至固定喉管的可彎曲短管。
  related: [angle-valve, tap]
- en: soil fitment
  zh: 便溺污水設備
  chapter: 123I
  definition: A sanitary appliance that receives human waste, such as a water closet or urinal.
  definitionZh: 承接排泄物的衞生設備，例如水廁或尿盆。
  related: [soil-pipe, water-closet, sanitary-fitment]
- en: waste fitment
  zh: 廢水設備
  chapter: 123I
  definition: A sanitary appliance used for washing, such as a basin, sink or bath.
  definitionZh: 供洗滌用的衞生設備，例如洗手盆、洗滌盆或浴缸。
  related: [waste-pipe, wash-basin, sanitary-fitment]
- en: water closet
  zh: 水廁
  abbreviations: [WC]
  synonyms: [toilet bowl, WC pan, toilet pan, watercloset]
  zhSynonyms: [坐廁, 座廁, 抽水馬桶]
  site: [廁盆]
  mainland: [坐便器, 马桶]
  definition: A toilet bowl with an integral trap, cleared by flushing.
  definitionZh: 附有隔氣並以沖水清除排泄物的便器。
  related: [flushing-cistern, soil-pipe]
- en: squatting pan
  zh: 蹲廁
  synonyms: [squat toilet]
  zhSynonyms: [蹲式水廁]
  site: [踎廁]
  mainland: [蹲便器]
  definition: A toilet pan set into the floor and used in a squatting position.
  definitionZh: 嵌入地台、以蹲姿使用的便器。
  related: [water-closet, flushing-valve]
- en: flushing cistern
  zh: 沖廁水箱
  synonyms: [cistern, toilet cistern, dual flush cistern]
  zhSynonyms: [廁所水箱]
  mainland: [冲洗水箱]
  definition: A small tank that releases a measured volume of water to flush a toilet.
  definitionZh: 放出定量的水以沖洗便器的小水箱。
  related: [flushing-water, float-valve]
- en: flushing valve
  zh: 沖廁閥
  synonyms: [flush valve, flushometer]
  zhSynonyms: [沖水閥]
  mainland: [冲洗阀]
  definition: A self-closing valve that flushes a toilet or urinal directly from the supply pipe.
  definitionZh: 直接由供水管沖洗水廁或尿盆並自動關閉的閥門。
  related: [flushing-cistern, urinal]
- en: urinal
  zh: 尿盆
  zhSynonyms: [尿廁, 小便斗]
  site: [尿兜]
  mainland: [小便器]
  definition: A flushed bowl, stall or trough for urination.
  definitionZh: 供小便用並設有沖水的盆、間格或槽。
  related: [soil-fitment, flushing-valve]
- en: wash basin
  zh: 洗手盆
  abbreviations: [WHB]
  synonyms: [basin, wash hand basin, lavatory basin]
  zhSynonyms: [洗面盆, 盥洗盆]
  site: [面盆]
  mainland: [洗脸盆, 台盆]
  definition: A fixed bowl with a tap and outlet for washing hands and face.
  definitionZh: 設有水龍頭及去水口、供洗手洗面的固定盆。
  related: [bottle-trap, mixer-tap]
- en: sink
  zh: 洗滌盆
  synonyms: [kitchen sink]
  site: [鋅盤, 星盆, 鋅盆, 星盤]
  mainland: [水槽]
  definition: A fixed bowl in a kitchen or workroom for washing food and utensils.
  definitionZh: 設於廚房或工作間、供清洗食物及用具的固定盆。
  related: [waste-fitment, grease-trap]
- en: bathtub
  zh: 浴缸
  synonyms: [bath]
  zhSynonyms: [浴盆]
  definition: A fixed tub in which a person bathes.
  definitionZh: 供人浸浴的固定缸。
  related: [shower, waste-fitment]
- en: shower
  zh: 花灑
  synonyms: [shower head]
  zhSynonyms: [淋浴器, 沐浴花灑]
  definition: A fitting that sprays water over a person for washing.
  definitionZh: 向身體噴水以供沐浴的裝置。
  related: [shower-tray, mixer-tap]
- en: shower tray
  zh: 淋浴盆
  synonyms: [shower base]
  site: [企缸]
  mainland: [淋浴底盘]
  definition: A shallow waterproof base that collects and drains shower water.
  definitionZh: 收集及排走淋浴用水的淺身防水底盆。
  related: [shower, floor-drain]
- en: bidet
  zh: 坐洗盆
  zhSynonyms: [淨身盆]
  mainland: [妇洗器]
  definition: A low basin for washing the lower body.
  definitionZh: 供清洗下身的低身盆。
  related: [water-closet, backflow-preventer]
- en: tap
  zh: 水龍頭
  synonyms: [faucet, bib tap, draw-off tap]
  zhSynonyms: [龍頭]
  site: [水喉頭]
  mainland: [水嘴]
  definition: A valve with a spout from which water is drawn.
  definitionZh: 設有出水嘴以供取水的閥門。
  related: [mixer-tap, angle-valve]
- en: mixer tap
  zh: 冷熱水龍頭
  synonyms: [mixer, mixing tap]
  zhSynonyms: [混合水龍頭]
  mainland: [混水龙头]
  definition: A tap that blends hot and cold water through one spout.
  definitionZh: 把冷熱水混合後經同一出水嘴流出的水龍頭。
  related: [tap, thermostatic-mixing-valve]
- en: sensor tap
  zh: 感應式水龍頭
  synonyms: [automatic tap]
  zhSynonyms: [自動水龍頭]
  mainland: [感应水嘴]
  definition: A tap that opens when it detects hands and closes by itself.
  definitionZh: 感應到雙手便出水並會自動關閉的水龍頭。
  related: [tap, flow-controller]
- en: flow controller
  zh: 節流器
  synonyms: [flow restrictor, flow regulator]
  mainland: [限流器]
  definition: An insert that limits the flow of a tap or shower to save water.
  definitionZh: 限制水龍頭或花灑流量以節約用水的配件。
  related: [water-efficiency-labelling-scheme, tap]
- en: drinking fountain
  zh: 飲水機
  zhSynonyms: [噴泉式飲水機]
  mainland: [饮水台]
  definition: A fixture that delivers a small jet of fresh water for drinking.
  definitionZh: 噴出小股食水供人飲用的裝置。
  related: [fresh-water, water-sampling]
- en: toilet seat
  zh: 廁板
  synonyms: [WC seat]
  zhSynonyms: [廁所板]
  mainland: [马桶盖, 坐便器盖板]
  definition: The hinged ring and lid fitted to a water closet.
  definitionZh: 裝在坐廁上的鉸接座圈及蓋。
  related: [water-closet, flushing-cistern]
- en: culvert
  zh: 暗渠
  mainland: [涵洞]
  definition: A covered conduit that takes a stream or stormwater under a road or built-up land.
  definitionZh: 把溪水或雨水引過道路或已建設土地下方的有蓋渠道。
  related: [box-culvert, headwall]
- en: public sewer
  zh: 公共污水渠
  synonyms: [government sewer]
  mainland: [市政污水管]
  chapter: 123I
  definition: A sewer that the government owns and maintains.
  definitionZh: 由政府擁有及維修的污水渠。
  related: [private-sewer, drainage-connection]
- en: private sewer
  zh: 私家污水渠
  zhSynonyms: [私人污水渠]
  chapter: 123I
  definition: A sewer that is not the government's and is maintained by the owners whom it serves.
  definitionZh: 不屬於政府、由使用該渠的業主負責維修的污水渠。
  related: [public-sewer, terminal-manhole]
- en: trade effluent
  zh: 工商業污水
  mainland: [工业废水]
  chapter: 123I
  definition: Liquid waste from a business or industrial process, as distinct from domestic sewage.
  definitionZh: 工商業工序產生的廢液，有別於住宅污水。
  related: [effluent, discharge-licence]
- en: tertiary treatment
  zh: 三級處理
  mainland: [深度处理]
  definition: Further treatment after the biological stage to remove remaining nutrients and fine solids.
  definitionZh: 在生物處理後進一步去除剩餘營養物及微細固體的污水處理。
  related: [secondary-treatment, reclaimed-water]
- en: watercourse
  zh: 水道
  synonyms: [stream course]
  zhSynonyms: [河道, 河溪]
  chapter: "446"
  definition: A river, stream or channel along which surface water flows.
  definitionZh: 地面水流經的河流、溪澗或渠道。
  related: [river-training, nullah]
- en: flooding blackspot
  zh: 水浸黑點
  mainland: [易涝点]
  definition: A place that the Drainage Services Department lists as prone to flooding, for priority maintenance and improvement.
  definitionZh: 渠務署列為容易水浸、須優先維修及改善的地點。
  related: [flooding, drainage-services-department]
- en: water pump
  zh: 水泵
  synonyms: [pump]
  zhSynonyms: [泵, 抽水機]
  definition: A machine that moves water or raises its pressure.
  definitionZh: 輸送水或提高水壓的機器。
  related: [booster-pump, pump-head, submersible-pump]
- en: pumping station
  zh: 抽水站
  synonyms: [pump house]
  zhSynonyms: [泵房]
  mainland: [泵站]
  definition: A building with pumps that lift fresh water, seawater or stormwater.
  definitionZh: 裝有水泵以抽送食水、海水或雨水的建築物。
  related: [water-pump, service-reservoir]
- en: dam
  zh: 水壩
  zhSynonyms: [堤壩]
  mainland: [大坝]
  definition: A barrier across a valley or inlet that holds back water to form a reservoir.
  definitionZh: 橫跨山谷或海灣、攔水形成水塘的構築物。
  related: [reservoir, spillway]
- en: spillway
  zh: 溢洪道
  definition: A channel that carries floodwater safely past a dam when the reservoir is full.
  definitionZh: 水塘滿溢時讓洪水安全越過水壩的水道。
  related: [dam, weir]
- en: registered plumbing worker
  zh: 註冊水喉技工
  chapter: "102"
  definition: A worker registered as skilled or semi-skilled in a plumbing trade, who may carry out specified plumbing works.
  definitionZh: 註冊為水喉工種熟練或半熟練技工、可進行指明水管工程的工人。
  related: [licensed-plumber, inside-service]
- en: stainless steel pipe
  zh: 不銹鋼管
  zhSynonyms: [不鏽鋼管]
  site: [不銹鋼喉]
  definition: A corrosion-resistant steel pipe used for fresh water as an alternative to copper.
  definitionZh: 耐腐蝕的鋼管，可代替銅管輸送食水。
  related: [copper-pipe, pipe]
- en: concealed pipe
  zh: 暗喉
  synonyms: [embedded pipe]
  mainland: [暗管]
  definition: A pipe hidden in a wall, floor or finish, where leaks are hard to find and repair.
  definitionZh: 藏於牆身、地台或飾面內的喉管，滲漏時較難查找及修理。
  related: [exposed-pipe, water-seepage]
- en: exposed pipe
  zh: 明喉
  synonyms: [surface-mounted pipe]
  mainland: [明管]
  definition: A pipe fixed on a surface, where it can be seen and maintained.
  definitionZh: 裝在表面、可看見及便於維修的喉管。
  related: [concealed-pipe, pipe-bracket]
- en: slop sink
  zh: 污水盆
  chapter: 123I
  definition: A deep flushed sink for emptying buckets or bedpans, drained to a soil pipe.
  definitionZh: 供傾倒水桶或便盆污物並設有沖水的深盆，接駁至便溺污水管。
  related: [soil-fitment, sink]
- en: tank
  zh: 缸
  zhSynonyms: [貯存缸, 貯槽]
  mainland: [储罐]
  definition: A container that stores water, fuel or sewage.
  definitionZh: 貯存水、燃料或污水的容器。
  related: [water-tank, septic-tank]
- en: channel
  zh: 明渠
  zhSynonyms: [渠道, 排水槽]
  definition: An open drain that carries surface water along the ground.
  definitionZh: 沿地面輸送地面水的露天排水道。
  related: [u-channel, stepped-channel, catchpit]
- en: fitting
  zh: 配件
  zhSynonyms: [喉件]
  mainland: [管件]
  definition: A bend, tee, coupling or similar part that joins pipes or changes their direction.
  definitionZh: 接駁喉管或改變其方向的彎頭、三通或接頭等。
  related: [pipe, valve]
- en: inlet
  zh: 進水口
  zhSynonyms: [入水口]
  definition: The opening by which water enters a drain, a tank or a pump.
  definitionZh: 水流入渠道、水缸或水泵的開口。
  related: [outlet, gully, catchpit]
- en: outlet
  zh: 出水口
  zhSynonyms: [排水口]
  definition: The opening by which water leaves a pipe, a tank or a roof.
  definitionZh: 水由喉管、水缸或天台流出的開口。
  related: [inlet, outfall]
- en: flow
  zh: 流量
  zhSynonyms: [水流]
  definition: The volume of water or air that passes a point in a given time.
  definitionZh: 在一定時間內流經某點的水或空氣的體積。
  related: [pressure, pipe, pump]
- en: pressure
  zh: 壓力
  zhSynonyms: [壓強]
  definition: Force on a unit of area, exerted by water, air, wind or soil.
  definitionZh: 水、空氣、風或泥土作用於單位面積的力。
  related: [water-pressure, earth-pressure]
- en: discharge
  zh: 排放
  definition: The release of wastewater or stormwater into a drain, a river or the sea.
  definitionZh: 把廢水或雨水排入渠道、河流或海中。
  related: [discharge-licence, outfall]
- en: water level
  zh: 水位
  definition: The height of the surface of water in the ground, a tank or a river.
  definitionZh: 地下、水缸或河道中水面的高度。
  related: [groundwater, piezometer, flooding]
- en: sewage treatment
  zh: 污水處理
  synonyms: [wastewater treatment]
  definition: Removing solids and pollutants from sewage before it is discharged or reused.
  definitionZh: 在排放或再用前清除污水中的固體及污染物。
  related: [sewage, sewage-treatment-works]
- en: hose
  zh: 軟喉
  synonyms: [hosepipe]
  zhSynonyms: [軟管, 膠喉]
  definition: A flexible tube that carries water, air or grout.
  definitionZh: 輸送水、空氣或灌漿的可彎曲喉管。
  related: [hose-reel, pipe]
