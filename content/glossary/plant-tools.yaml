- en: construction plant
  zh: 建造機械
  synonyms: [plant, construction machinery, heavy equipment]
  zhSynonyms: [建築機械, 機械設備]
  mainland: [工程机械, 施工机械]
  definition: The machines used on a site to dig, lift, pile, carry and compact.
  definitionZh: 地盤內用以挖掘、起重、打樁、運輸及壓實的機器。
  related: [plant-hire, plant-operator, excavator]
- en: plant hire
  zh: 機械租賃
  synonyms: [equipment rental]
  site: [租機]
  definition: Renting machines by the day or month, with or without an operator.
  definitionZh: 按日或按月租用機械，可連同或不連操作員。
  related: [construction-plant, plant-operator]
- en: crane
  zh: 起重機
  site: [吊機]
  mainland: [吊车]
  chapter: 59J
  definition: A machine that raises a suspended load and moves it horizontally.
  definitionZh: 把懸吊的負荷物升起並作水平移動的機器。
  related: [tower-crane, mobile-crane, lifting-appliance]
- en: tower crane
  zh: 塔式起重機
  abbreviations: [TC]
  site: [天秤]
  mainland: [塔吊, 塔机]
  definition: A crane with a slewing jib on a tall mast, the main means of lifting on high-rise sites.
  definitionZh: 吊臂裝於高塔身上並可迴轉的起重機，是高樓地盤的主要吊運工具。
  related: [luffing-jib-crane, hammerhead-crane, tower-crane-mast]
- en: luffing jib crane
  zh: 俯仰式塔式起重機
  synonyms: [luffer, luffing crane]
  mainland: [动臂式塔机]
  definition: A tower crane that changes radius by raising its jib, suited to cramped sites.
  definitionZh: 藉起落吊臂改變半徑的塔式起重機，適用於擠迫的地盤。
  related: [tower-crane, luffing]
- en: hammerhead crane
  zh: 平臂式塔式起重機
  synonyms: [saddle jib crane]
  zhSynonyms: [錘頭式起重機]
  site: [平臂天秤]
  mainland: [平臂塔机]
  definition: A tower crane with a horizontal jib along which a trolley carries the hook.
  definitionZh: 吊臂水平，由小車帶動吊鈎沿臂移動的塔式起重機。
  related: [tower-crane, crane-trolley]
- en: mobile crane
  zh: 流動式起重機
  zhSynonyms: [流動起重機]
  site: [吊車, 流動吊機]
  mainland: [移动式起重机]
  definition: A crane on wheels or tracks that can travel under its own power.
  definitionZh: 裝有車輪或履帶，可自行移動的起重機。
  related: [crawler-crane, truck-crane, load-chart]
- en: crawler crane
  zh: 履帶式起重機
  zhSynonyms: [履帶起重機]
  site: [履帶吊機]
  mainland: [履带吊]
  definition: A tracked crane, usually with a lattice boom, widely used in foundation works.
  definitionZh: 以履帶行走的起重機，多配桁架吊臂，常用於地基工程。
  related: [mobile-crane, crawler-track]
- en: truck crane
  zh: 汽車式起重機
  synonyms: [truck-mounted crane, hydraulic truck crane]
  zhSynonyms: [輪胎式液壓起重機]
  mainland: [汽车吊]
  definition: A telescopic crane on a road chassis that lifts while standing on outriggers.
  definitionZh: 裝於汽車底盤，以支腿撐起作業的伸縮臂起重機。
  related: [mobile-crane, outrigger-mat]
- en: all-terrain crane
  zh: 全地形起重機
  mainland: [全地面起重机]
  definition: A large multi-axle telescopic crane that can travel both on highways and on rough ground.
  definitionZh: 可在公路及崎嶇地面行駛的大型多軸伸縮臂起重機。
  related: [truck-crane, rough-terrain-crane]
- en: rough-terrain crane
  zh: 越野起重機
  synonyms: [RT crane]
  mainland: [越野轮胎起重机]
  definition: A compact crane with one cab and large tyres for unpaved sites.
  definitionZh: 設單一駕駛室及大輪胎，適用於未鋪築地面的起重機。
  related: [all-terrain-crane, mobile-crane]
- en: crane lorry
  zh: 貨車式起重機
  synonyms: [lorry-mounted crane, lorry crane, Hiab]
  zhSynonyms: [吊臂貨車, 吊機車]
  site: [吊雞, 吊雞車]
  mainland: [随车吊, 随车起重机]
  definition: A lorry with its own hydraulic crane for loading and unloading.
  definitionZh: 自備油壓吊臂以裝卸貨物的貨車。
  related: [grab-lorry, flatbed-lorry]
- en: gantry crane
  zh: 龍門式起重機
  synonyms: [portal crane, goliath crane]
  site: [龍門吊, 龍門架]
  mainland: [门式起重机]
  definition: A crane whose beam stands on legs that run on rails, used in yards and over shafts.
  definitionZh: 橫樑由沿軌道行走的支腿承托的起重機，用於堆場及豎井上方。
  related: [overhead-travelling-crane, crane]
- en: overhead travelling crane
  zh: 橋式起重機
  synonyms: [EOT crane, overhead crane, bridge crane]
  zhSynonyms: [高架移動起重機]
  site: [天車]
  mainland: [行车]
  definition: A crane whose bridge runs on high-level rails in a workshop or plant room.
  definitionZh: 橋架沿工場或機房高位軌道行走的起重機。
  related: [gantry-crane, electric-chain-hoist]
- en: derrick crane
  zh: 人字吊臂起重機
  synonyms: [derrick]
  mainland: [桅杆起重机, 屋面吊]
  definition: A crane with a pivoted boom on a stayed mast, often set on a roof to dismantle a tower crane.
  definitionZh: 吊臂鉸接於有撐桅杆的起重機，常設於天台以拆卸塔式起重機。
  related: [tower-crane, jib]
- en: mini crawler crane
  zh: 小型履帶式起重機
  synonyms: [spider crane]
  site: [蜘蛛吊機, 蜘蛛吊]
  definition: A small tracked crane with folding outriggers that can work indoors or on floor slabs.
  definitionZh: 設有摺合支腿，可在室內或樓板上作業的小型履帶起重機。
  related: [crawler-crane, glass-suction-cup]
- en: floating crane
  zh: 浮式起重機
  synonyms: [crane barge, crane vessel]
  zhSynonyms: [起重船, 浮吊]
  definition: A heavy crane on a vessel for lifting bridge segments and other marine loads.
  definitionZh: 裝於船上，用以吊運橋樑節段等海上重物的起重機。
  related: [derrick-lighter, flat-top-barge]
- en: jib
  zh: 吊臂
  synonyms: [boom, crane jib, crane boom]
  site: [秤臂]
  mainland: [起重臂]
  definition: The projecting arm of a crane from which the hook hangs.
  definitionZh: 起重機伸出以懸掛吊鈎的臂架。
  related: [fly-jib, working-radius]
- en: fly jib
  zh: 副吊臂
  zhSynonyms: [副臂]
  mainland: [副起重臂]
  definition: A light extension at the tip of a boom that adds height or reach.
  definitionZh: 接於主吊臂頂端，以增加高度或伸距的輕型臂架。
  related: [jib, load-chart]
- en: counter-jib
  zh: 平衡臂
  site: [秤尾]
  definition: The short rear arm of a tower crane that carries the counterweights.
  definitionZh: 塔式起重機後方承托配重的短臂。
  related: [counterweight, tower-crane]
- en: tower crane mast
  zh: 塔身
  synonyms: [mast section, tower section]
  site: [秤身]
  mainland: [标准节]
  definition: The lattice tower of a tower crane, assembled from bolted or pinned sections.
  definitionZh: 塔式起重機的桁架塔架，由多節以螺栓或插銷接合而成。
  related: [crane-tie, climbing-frame]
- en: crane tie
  zh: 塔式起重機附牆架
  synonyms: [mast tie, crane wall tie]
  mainland: [附着装置, 附墙]
  definition: A collar and struts that brace a tower crane mast to the building.
  definitionZh: 把塔身繫穩於建築物的套框及撐桿。
  related: [tower-crane-mast, tower-crane]
- en: climbing frame
  zh: 爬升架
  synonyms: [climbing cage, telescoping cage]
  mainland: [顶升套架]
  definition: A hydraulic frame that lifts the top of a tower crane so that a mast section can be added.
  definitionZh: 以油壓頂起塔式起重機上部，以便加入塔身節的框架。
  related: [tower-crane-mast, tower-crane]
- en: crane trolley
  zh: 起重小車
  synonyms: [jib trolley]
  mainland: [变幅小车]
  definition: The carriage that moves the hook along a horizontal jib or bridge.
  definitionZh: 帶動吊鈎沿水平吊臂或橋架移動的小車。
  related: [hammerhead-crane, hook-block]
- en: slewing
  zh: 迴轉
  synonyms: [slew]
  zhSynonyms: [旋轉]
  mainland: [回转]
  definition: Rotation of the upper part of a crane or excavator about its vertical axis.
  definitionZh: 起重機或挖土機上部繞垂直軸轉動。
  related: [luffing, anti-collision-system]
- en: luffing
  zh: 吊臂俯仰
  synonyms: [derricking]
  site: [起落臂]
  mainland: [变幅]
  definition: Raising or lowering a jib to change the working radius.
  definitionZh: 升降吊臂以改變工作半徑。
  related: [slewing, luffing-jib-crane]
- en: outrigger mat
  zh: 支腿墊板
  synonyms: [outrigger pad, crane mat]
  zhSynonyms: [支重腳撐墊板]
  mainland: [路基箱]
  definition: A timber, steel or plastic pad that spreads the load from a crane's outrigger over the ground.
  definitionZh: 把起重機支腿的荷載分散至地面的木、鋼或膠墊板。
  related: [mobile-crane, outrigger]
- en: working radius
  zh: 工作半徑
  synonyms: [operating radius, lifting radius]
  zhSynonyms: [操作半徑]
  mainland: [工作幅度]
  definition: The horizontal distance from a crane's slewing centre to its hook.
  definitionZh: 由起重機迴轉中心至吊鈎的水平距離。
  related: [load-chart, jib]
- en: load chart
  zh: 負荷表
  synonyms: [duty chart, load radius chart]
  zhSynonyms: [起重負荷表]
  mainland: [起重性能表]
  definition: The maker's table of safe working loads for each boom length and radius.
  definitionZh: 製造商按各吊臂長度及半徑列出安全操作負荷的圖表。
  related: [working-radius, safe-working-load]
- en: automatic safe load indicator
  zh: 安全負荷自動顯示器
  abbreviations: [ASLI, LMI]
  synonyms: [load moment indicator, rated capacity indicator]
  mainland: [力矩限制器]
  chapter: 59J
  definition: A device that warns a crane operator as the load approaches and exceeds the safe working load.
  definitionZh: 在負荷接近及超過安全操作負荷時，向起重機操作員示警的裝置。
  related: [load-chart, safe-working-load]
- en: anti-collision system
  zh: 防碰撞系統
  zhSynonyms: [防撞系統]
  mainland: [群塔防碰撞系统]
  definition: Sensors and controls that keep overlapping tower cranes from striking each other.
  definitionZh: 防止工作範圍重疊的塔式起重機互相碰撞的感應及控制系統。
  related: [tower-crane, slewing]
- en: limit switch
  zh: 限位開關
  zhSynonyms: [限位掣]
  mainland: [限位器]
  definition: A switch that stops a motion at the end of its safe travel.
  definitionZh: 在機件到達安全行程盡頭時使其停止的開關。
  related: [hook-block, material-hoist]
- en: hook block
  zh: 吊鈎滑輪組
  synonyms: [crane hook, lifting hook]
  zhSynonyms: [吊鈎, 吊鉤]
  site: [鈎頭]
  definition: The weighted assembly of sheaves and swivel hook that hangs on a crane's hoist rope.
  definitionZh: 懸於起重纜索上，由滑輪及可轉動吊鈎組成的組件。
  related: [safety-catch, wire-rope]
- en: safety catch
  zh: 安全扣
  synonyms: [hook latch, safety latch]
  mainland: [防脱钩装置]
  definition: A spring latch that closes a hook so that the sling cannot slip out.
  definitionZh: 封閉吊鈎開口，防止吊索滑出的彈簧扣。
  related: [hook-block, sling]
- en: wire rope
  zh: 鋼絲纜索
  synonyms: [steel wire rope, steel cable]
  zhSynonyms: [鋼纜, 鋼絲繩]
  site: [威也, 威吔]
  definition: Rope made of steel wires twisted into strands round a core.
  definitionZh: 由鋼絲捻成股，再繞芯捻製而成的纜索。
  related: [wire-rope-sling, wire-rope-grip]
- en: sling
  zh: 吊索
  synonyms: [lifting sling]
  definition: A length of wire rope, chain or webbing that attaches a load to a hook.
  definitionZh: 把負荷物繫於吊鈎的鋼纜、鏈條或纖維帶。
  related: [wire-rope-sling, webbing-sling, chain-sling]
- en: wire rope sling
  zh: 鋼絲吊索
  zhSynonyms: [鋼纜吊索]
  site: [威也]
  mainland: [钢丝绳吊索]
  definition: A sling of steel wire rope with an eye at each end.
  definitionZh: 兩端設有索眼的鋼絲纜吊索。
  related: [sling, thimble]
- en: webbing sling
  zh: 纖維吊帶
  synonyms: [flat sling, lifting belt]
  zhSynonyms: [吊帶]
  site: [帆布帶, 尼龍帶]
  mainland: [吊装带]
  definition: A woven synthetic sling that is gentle on finishes but easily cut by sharp edges.
  definitionZh: 以合成纖維織成的吊索，不易損傷飾面，但易被利邊割破。
  related: [sling, chain-sling]
- en: chain sling
  zh: 鏈式吊索
  zhSynonyms: [吊鏈]
  mainland: [链条索具]
  definition: A sling of alloy steel chain with one to four legs on a master link.
  definitionZh: 以合金鋼鏈製成，主環下設一至四條分支的吊索。
  related: [sling, shackle]
- en: shackle
  zh: 鈎環
  synonyms: [D-shackle, bow shackle]
  zhSynonyms: [卸扣, 鉤環]
  site: [塞古]
  definition: A U-shaped steel link closed by a pin that joins a sling to a load.
  definitionZh: 以插銷封口的U形鋼環，用以連接吊索與負荷物。
  related: [sling, eyebolt, lifting-gear]
- en: eyebolt
  zh: 有眼螺栓
  zhSynonyms: [吊環螺栓, 環首螺栓]
  mainland: [吊环螺钉]
  definition: A bolt with a ring head screwed into a load as a lifting point.
  definitionZh: 旋入負荷物作為吊點的環頭螺栓。
  related: [shackle, lifting-lug]
- en: wire rope grip
  zh: 鋼纜夾
  synonyms: [bulldog grip, wire rope clip]
  site: [威也碼]
  mainland: [钢丝绳夹]
  definition: A U-bolt and saddle that clamps the end of a wire rope back on itself.
  definitionZh: 以U形螺栓及鞍座把鋼纜末端回折夾緊的配件。
  related: [wire-rope, thimble]
- en: thimble
  zh: 纜索套環
  synonyms: [rope thimble]
  mainland: [鸡心环]
  definition: A grooved metal liner that protects the inside of a rope eye.
  definitionZh: 保護索眼內側的有槽金屬襯環。
  related: [wire-rope-sling, wire-rope-grip]
- en: turnbuckle
  zh: 花籃螺絲
  synonyms: [rigging screw]
  zhSynonyms: [鬆緊螺旋扣]
  mainland: [花篮螺栓]
  definition: A body with opposite-handed threads that is turned to tension a rope or rod.
  definitionZh: 兩端螺紋方向相反，轉動即可拉緊纜索或拉桿的配件。
  related: [wire-rope, shackle]
- en: spreader beam
  zh: 吊樑
  synonyms: [lifting beam]
  mainland: [平衡梁, 吊装扁担]
  definition: A beam or frame below the hook that holds slings apart for a long or fragile load.
  definitionZh: 設於吊鈎下方撐開吊索的樑或框架，用於長身或易損的負荷物。
  related: [sling, lifting-lug, lifting-frame]
- en: lifting lug
  zh: 吊耳
  synonyms: [lifting eye, padeye]
  definition: A plate with a hole, fixed to a load for attaching a shackle.
  definitionZh: 固定於負荷物上，供連接鈎環的有孔鋼板。
  related: [shackle, eyebolt, lifting-point]
- en: plate clamp
  zh: 鋼板吊夾
  synonyms: [lifting clamp]
  mainland: [钢板起重钳]
  definition: A clamp whose jaws tighten on a steel plate as it is lifted.
  definitionZh: 起吊時夾口自行夾緊鋼板的吊具。
  related: [lifting-gear, chain-sling]
- en: chain block
  zh: 鏈動滑車
  synonyms: [chain hoist, manual chain hoist]
  zhSynonyms: [鏈滑車, 鏈式吊重滑車, 手拉葫蘆]
  mainland: [手拉葫芦, 倒链]
  definition: A geared hoist that raises a load when its hand chain is pulled.
  definitionZh: 拉動手鏈，經齒輪升起負荷物的起重工具。
  related: [lever-hoist, electric-chain-hoist]
- en: lever hoist
  zh: 手扳滑車
  synonyms: [lever block, come-along]
  mainland: [手扳葫芦]
  definition: A ratchet-lever chain device for short lifts and pulls in any direction.
  definitionZh: 以棘輪手柄操作，可向任何方向短距離起吊或拉動的鏈式工具。
  related: [chain-block, winch]
- en: electric chain hoist
  zh: 電動鏈式吊重機
  synonyms: [electric hoist]
  zhSynonyms: [電動吊重機]
  mainland: [电动葫芦]
  definition: A motorised hoist hung from a beam or trolley.
  definitionZh: 懸掛於橫樑或小車上的電動起重裝置。
  related: [chain-block, overhead-travelling-crane]
- en: winch
  zh: 絞車
  zhSynonyms: [絞盤, 捲揚機]
  site: [絞機]
  definition: A drum that winds in rope to lift or haul a load.
  definitionZh: 以捲筒收捲纜索來升起或拖動負荷物的機器。
  related: [wire-rope, pulley-block]
- en: pulley block
  zh: 滑輪組
  synonyms: [pulley, snatch block]
  zhSynonyms: [滑車, 滑輪]
  definition: One or more sheaves in a frame that redirect a rope or multiply its pull.
  definitionZh: 裝於框架內的一個或多個滑輪，用以改變纜索方向或省力。
  related: [winch, gin-wheel]
- en: gin wheel
  zh: 吊重輪
  synonyms: [gin block]
  zhSynonyms: [起重滑輪]
  definition: A single pulley and rope for hauling light loads up by hand.
  definitionZh: 以人手拉繩吊起輕物的單滑輪。
  related: [pulley-block, lifting-appliance]
- en: material hoist
  zh: 物料吊重機
  synonyms: [goods hoist, hoist]
  zhSynonyms: [吊重機]
  site: [開士]
  mainland: [物料提升机]
  definition: A guided platform that raises materials up a building and may not carry people.
  definitionZh: 沿導架把物料運上樓層的平台，不得載人。
  related: [builders-lift, winch]
- en: builder's lift
  zh: 建築工地升降機
  synonyms: [passenger hoist, construction hoist]
  site: [工人𨋢, 地盤𨋢]
  mainland: [施工升降机, 施工电梯, 人货梯]
  chapter: "470"
  definition: A temporary lift, usually rack and pinion, that carries workers on a construction site.
  definitionZh: 在建築工地運載工人的臨時升降機，通常以齒輪齒條驅動。
  related: [material-hoist, overspeed-governor]
- en: skip
  zh: 廢料斗
  synonyms: [roadside skip, waste skip]
  zhSynonyms: [貨斗]
  site: [環保斗, 泥斗]
  mainland: [垃圾斗]
  definition: An open steel container for waste or spoil that is moved by lorry or crane.
  definitionZh: 盛載廢料或泥頭，以貨車或起重機搬運的開頂鋼斗。
  related: [grab-lorry, concrete-skip]
- en: bulk bag
  zh: 太空袋
  abbreviations: [FIBC]
  synonyms: [jumbo bag, tonne bag]
  zhSynonyms: [噸袋]
  mainland: [集装袋]
  definition: A large woven bag with lifting loops for sand, aggregate or debris.
  definitionZh: 附有吊環，盛載沙、石料或廢料的大型編織袋。
  related: [sling, pallet]
- en: hydraulic jack
  zh: 液壓千斤頂
  synonyms: [jack]
  zhSynonyms: [千斤頂, 油壓千斤頂]
  site: [油壓積, 積, 油壓唧, 油唧]
  definition: A cylinder that uses oil pressure to exert a large force over a short stroke.
  definitionZh: 利用油壓在短行程內產生巨大推力的油缸。
  related: [strand-jack, hydraulic-power-pack]
- en: strand jack
  zh: 鋼絞線千斤頂
  mainland: [液压提升器]
  definition: A hollow jack that lifts very heavy loads in steps by gripping a bundle of strands.
  definitionZh: 夾持鋼絞線束，逐步提升極重負荷物的中空千斤頂。
  related: [hydraulic-jack, self-propelled-modular-transporter]
- en: tandem lift
  zh: 雙機吊運
  synonyms: [tandem lifting, multiple crane lift]
  mainland: [双机抬吊]
  definition: A lift in which two cranes share one load, needing special planning.
  definitionZh: 由兩部起重機共同吊起同一負荷物的作業，須特別規劃。
  related: [crane, load-chart]
- en: lifting appliance
  zh: 起重機械
  abbreviations: [LA]
  chapter: 59J
  definition: A machine that raises or lowers loads, such as a crane, winch or chain block, subject to statutory testing and examination.
  definitionZh: 用以升降負荷物的機械，例如起重機、絞車及鏈動滑車，須依法測試及檢驗。
  related: [lifting-gear, crane, safe-working-load]
- en: lifting gear
  zh: 起重裝置
  abbreviations: [LG]
  synonyms: [lifting tackle, lifting accessory, rigging]
  zhSynonyms: [吊具]
  mainland: [吊索具]
  chapter: 59J
  definition: The slings, shackles, hooks and eyebolts that connect a load to a lifting appliance.
  definitionZh: 把負荷物連接至起重機械的吊索、鈎環、吊鈎及有眼螺栓。
  related: [lifting-appliance, sling, shackle]
- en: mobile elevating work platform
  zh: 流動式升降工作台
  abbreviations: [MEWP, PEWP, AWP]
  synonyms: [power-operated elevating work platform, aerial platform]
  zhSynonyms: [動力操作升降工作台, 升降工作台]
  site: [升降台, 升降車]
  mainland: [高空作业平台]
  definition: A mobile machine that raises workers on a guarded platform.
  definitionZh: 以設有護欄的平台把工人升至高處的流動機械。
  related: [scissor-lift, boom-lift]
- en: scissor lift
  zh: 剪式升降工作台
  synonyms: [scissor platform]
  site: [鉸剪車, 較剪車, 鉸剪台]
  mainland: [剪叉式升降平台]
  definition: A work platform that rises vertically on crossed arms.
  definitionZh: 以交叉臂架垂直升降的工作台。
  related: [mobile-elevating-work-platform, boom-lift]
- en: boom lift
  zh: 吊臂式升降工作台
  synonyms: [cherry picker]
  site: [曲臂車]
  mainland: [臂式高空作业车]
  definition: A work basket on a telescopic or jointed arm that can reach over obstacles.
  definitionZh: 工作籃裝於伸縮或曲折臂上，可跨越障礙物的升降工作台。
  related: [mobile-elevating-work-platform, scissor-lift]
- en: suspended working platform
  zh: 吊船
  abbreviations: [SWP]
  synonyms: [gondola, cradle, swing stage]
  mainland: [吊篮, 高处作业吊篮]
  chapter: 59AC
  definition: A platform hung on wire ropes and raised by climbers or winches for work on facades.
  definitionZh: 以鋼纜懸掛，由爬升器或絞車升降，供外牆工作使用的平台。
  related: [wire-rope, mobile-elevating-work-platform]
- en: excavator
  zh: 挖土機
  synonyms: [backhoe, digger, hydraulic excavator]
  zhSynonyms: [挖掘機, 挖泥機]
  site: [雞頭, 掘泥機, 挖泥車]
  definition: A slewing machine, usually tracked, that digs with a bucket on a hydraulic arm.
  definitionZh: 以油壓臂上的挖斗挖掘，機身可迴轉並多以履帶行走的機械。
  related: [excavator-bucket, hydraulic-breaker, mini-excavator]
- en: mini excavator
  zh: 小型挖土機
  synonyms: [mini digger]
  site: [雞仔, 雞頭仔]
  mainland: [小挖, 微型挖掘机]
  definition: A compact excavator for narrow trenches, indoor work and floor-by-floor demolition.
  definitionZh: 用於窄坑、室內及逐層拆卸工程的小型挖土機械。
  related: [excavator, skid-steer-loader]
- en: long-reach excavator
  zh: 長臂挖土機
  synonyms: [long-arm excavator]
  site: [長臂雞頭]
  mainland: [加长臂挖掘机]
  definition: An excavator with an extended arm for deep excavations, channels and slopes.
  definitionZh: 配有加長臂，用於深坑、河道及斜坡的挖土機。
  related: [excavator, working-radius]
- en: backhoe loader
  zh: 挖掘裝載機
  synonyms: [JCB]
  mainland: [两头忙]
  definition: A wheeled machine with a loading shovel at the front and a digging arm at the rear.
  definitionZh: 前有鏟斗、後有挖掘臂的輪式機械。
  related: [excavator, wheel-loader]
- en: wheel loader
  zh: 輪式搬土機
  synonyms: [loader, loading shovel, front-end loader]
  zhSynonyms: [搬土機]
  site: [鏟車, 鏟泥車]
  mainland: [装载机]
  definition: A wheeled machine with a wide front bucket for scooping and loading loose material.
  definitionZh: 以前方寬鏟斗鏟起及裝載散料的輪式機械。
  related: [skid-steer-loader, dump-truck]
- en: skid-steer loader
  zh: 滑移式搬土機
  synonyms: [Bobcat]
  zhSynonyms: [小型裝載機]
  site: [貓仔]
  mainland: [滑移装载机]
  definition: A small loader that turns on the spot by driving each side separately.
  definitionZh: 兩側車輪獨立驅動，可原地轉向的小型搬土機。
  related: [wheel-loader, mini-excavator]
- en: bulldozer
  zh: 推土機
  synonyms: [dozer]
  site: [推泥機]
  definition: A tracked machine with a front blade for pushing and spreading earth.
  definitionZh: 以前方推板推動及攤平泥土的履帶機械。
  related: [grader, crawler-track]
- en: grader
  zh: 平土機
  synonyms: [motor grader]
  mainland: [平地机]
  definition: A wheeled machine whose central blade trims a road formation to level.
  definitionZh: 以車身中部的刮刀修整路基水平的輪式機械。
  related: [bulldozer, road-roller]
- en: excavator bucket
  zh: 挖斗
  synonyms: [bucket, digging bucket]
  zhSynonyms: [鏟斗]
  definition: The toothed steel scoop at the end of an excavator's arm.
  definitionZh: 裝於挖土機臂末端的帶齒鋼斗。
  related: [excavator, quick-hitch]
- en: hydraulic breaker
  zh: 油壓破碎機
  synonyms: [excavator-mounted breaker, pecker]
  zhSynonyms: [液壓破碎機]
  site: [炮頭, 油壓炮]
  mainland: [破碎锤, 炮锤]
  definition: A percussive attachment on an excavator for breaking rock and concrete.
  definitionZh: 裝於挖土機上，以撞擊方式破碎岩石及混凝土的附件。
  related: [hydraulic-crusher, excavator]
- en: hydraulic crusher
  zh: 油壓夾碎機
  synonyms: [concrete crusher, pulveriser]
  site: [油壓鉗, 油壓剪]
  mainland: [液压粉碎钳]
  definition: Powered jaws that crush concrete more quietly than a breaker.
  definitionZh: 以油壓鉗口夾碎混凝土的機具，噪音較破碎機低。
  related: [hydraulic-breaker, wire-saw]
- en: grapple
  zh: 抓鉗
  synonyms: [grab attachment]
  mainland: [抓料器]
  definition: A claw attachment for picking up rock, timber and demolition debris.
  definitionZh: 用以抓起石塊、木料及拆卸廢料的爪形附件。
  related: [excavator, quick-hitch]
- en: quick hitch
  zh: 快速接頭
  synonyms: [quick coupler]
  mainland: [快换接头]
  definition: A coupling that lets an excavator change attachments quickly and must be positively locked.
  definitionZh: 讓挖土機迅速更換附件的接頭，使用時必須鎖緊。
  related: [excavator-bucket, hydraulic-breaker]
- en: crawler track
  zh: 履帶
  synonyms: [caterpillar track]
  definition: An endless belt of steel or rubber shoes that spreads a machine's weight.
  definitionZh: 由鋼或橡膠板組成的環形帶，用以行走及分散機械重量。
  related: [crawler-crane, bulldozer]
- en: road roller
  zh: 壓路機
  synonyms: [roller, compactor]
  zhSynonyms: [壓土機]
  site: [轆地機, 轆路機]
  definition: A heavy machine that compacts fill or asphalt under its drums.
  definitionZh: 以滾筒壓實填土或瀝青的重型機械。
  related: [vibratory-roller, pneumatic-tyred-roller]
- en: vibratory roller
  zh: 震動壓路機
  synonyms: [vibrating roller]
  zhSynonyms: [震動式滾壓機]
  site: [震轆]
  mainland: [振动压路机]
  definition: A roller whose drum vibrates to compact material to a greater depth.
  definitionZh: 滾筒會震動，能壓實較深土層的壓路機。
  related: [road-roller, plate-compactor]
- en: pneumatic-tyred roller
  zh: 充氣輪胎壓路機
  abbreviations: [PTR]
  synonyms: [rubber-tyred roller]
  site: [膠轆]
  mainland: [胶轮压路机]
  definition: A roller with rows of smooth tyres that kneads and seals asphalt.
  definitionZh: 以多個光面輪胎搓壓及封密瀝青的壓路機。
  related: [road-roller, asphalt-paver]
- en: plate compactor
  zh: 平板震動壓實機
  synonyms: [vibrating plate, wacker plate]
  site: [震板, 震地機]
  mainland: [平板夯]
  definition: A walk-behind vibrating plate for compacting thin layers and paving blocks.
  definitionZh: 用以壓實薄層填料及鋪路磚的手推式震動平板。
  related: [rammer, vibratory-roller]
- en: rammer
  zh: 夯土機
  synonyms: [power rammer, jumping jack, trench rammer]
  zhSynonyms: [動力夯]
  mainland: [冲击夯]
  definition: A hand-guided machine whose small foot pounds backfill in narrow trenches.
  definitionZh: 以小型夯板衝擊壓實窄坑回填土的手扶機械。
  related: [plate-compactor, road-roller]
- en: asphalt paver
  zh: 瀝青攤鋪機
  synonyms: [paver, paving machine]
  zhSynonyms: [鋪路機]
  site: [鋪瀝青機]
  definition: A machine that spreads hot asphalt to an even thickness and partly compacts it.
  definitionZh: 把熱瀝青均勻攤鋪並初步壓實的機械。
  related: [milling-machine, road-roller]
- en: milling machine
  zh: 刨路機
  synonyms: [road planer, cold planer]
  zhSynonyms: [路面刨機]
  mainland: [铣刨机]
  definition: A machine with a toothed drum that removes a set depth of old road surfacing.
  definitionZh: 以帶齒滾筒刨去指定厚度舊路面的機械。
  related: [asphalt-paver, road-sweeper]
- en: rock crusher
  zh: 碎石機
  synonyms: [jaw crusher, stone crusher]
  mainland: [破碎机]
  definition: Plant that reduces rock or broken concrete to aggregate sizes.
  definitionZh: 把岩石或混凝土塊壓碎成石料的機械。
  related: [belt-conveyor, hydraulic-crusher]
- en: belt conveyor
  zh: 輸送帶
  synonyms: [conveyor belt, conveyor]
  zhSynonyms: [運輸帶]
  mainland: [带式输送机, 皮带机]
  definition: A moving belt that carries spoil or aggregate continuously.
  definitionZh: 連續運送泥石或石料的運轉皮帶。
  related: [rock-crusher, batching-plant]
- en: flat-top barge
  zh: 平面躉船
  synonyms: [deck barge]
  site: [平躉]
  mainland: [平板驳, 甲板驳]
  definition: An unpowered vessel with an open deck for carrying plant and precast units.
  definitionZh: 設有開敞甲板，運載機械及預製件的無動力船隻。
  related: [floating-crane, tugboat]
- en: jack-up platform
  zh: 自升式平台
  synonyms: [jack-up barge]
  zhSynonyms: [自升式躉船]
  definition: A barge that raises itself on legs to give a steady base for drilling or piling over water.
  definitionZh: 以支腿把船身升離水面，為海上鑽探或打樁提供穩定工作面的躉船。
  related: [flat-top-barge, drilling-rig]
- en: piling rig
  zh: 打樁機
  synonyms: [pile driver, piling machine]
  site: [樁機]
  mainland: [桩架]
  definition: A base machine with a leader that guides a pile and its hammer or drill.
  definitionZh: 設有導架以引導樁及樁錘或鑽具的機械。
  related: [hydraulic-hammer, rotary-drilling-rig]
- en: hydraulic hammer
  zh: 油壓錘
  synonyms: [hydraulic piling hammer]
  zhSynonyms: [液壓錘, 油壓樁錘]
  definition: A piling hammer whose ram is raised by oil pressure, with adjustable energy for each blow.
  definitionZh: 以油壓提升錘芯，每擊能量可以調節的樁錘。
  related: [drop-hammer, piling-rig]
- en: drop hammer
  zh: 吊錘
  zhSynonyms: [落錘]
  definition: A weight raised by winch and dropped on a pile, often used for the final set.
  definitionZh: 以絞車提起再落下打擊樁頂的重錘，常用於收錘。
  related: [hydraulic-hammer, piling-rig]
- en: diesel hammer
  zh: 柴油錘
  zhSynonyms: [柴油樁錘]
  definition: A piling hammer driven by fuel exploding under its ram, so noisy and smoky that it has largely gone from Hong Kong.
  definitionZh: 靠柴油在錘芯下燃爆驅動的樁錘，因噪音及黑煙問題在香港已甚少使用。
  related: [hydraulic-hammer, drop-hammer]
- en: vibratory hammer
  zh: 震動錘
  synonyms: [vibro hammer, vibrohammer]
  site: [震錘]
  mainland: [振动锤]
  definition: A clamp-on vibrator that drives or extracts sheet piles and casings.
  definitionZh: 夾住鋼板樁或套管，以震動將其打入或拔出的機具。
  related: [press-in-piling-machine, crawler-crane]
- en: press-in piling machine
  zh: 靜壓植樁機
  synonyms: [silent piler]
  zhSynonyms: [靜音壓樁機]
  mainland: [静力压桩机]
  definition: A machine that grips installed sheet piles and jacks in the next with little noise or vibration.
  definitionZh: 夾持已壓入的鋼板樁作反力，以低噪音、低震動壓入下一支樁的機械。
  related: [vibratory-hammer, hydraulic-power-pack]
- en: casing oscillator
  zh: 磨樁機
  synonyms: [oscillator]
  zhSynonyms: [搖管機]
  mainland: [搓管机]
  definition: A hydraulic clamp that twists a bored pile casing back and forth while pushing it down or pulling it out.
  definitionZh: 夾緊鑽孔樁套管來回扭動，同時將其壓入或拔出的油壓機械。
  related: [casing-rotator, hammer-grab]
- en: casing rotator
  zh: 套管旋轉機
  synonyms: [rotator]
  mainland: [全回转钻机]
  definition: A machine that turns a toothed casing continuously to cut through hard ground and obstructions.
  definitionZh: 持續轉動帶齒套管，以切穿硬土及障礙物的機械。
  related: [casing-oscillator, hammer-grab]
- en: reverse circulation drill
  zh: 反循環鑽機
  abbreviations: [RCD]
  synonyms: [reverse circulation drilling rig]
  site: [RCD機]
  definition: A rig on top of a pile casing that drills rock and lifts the cuttings with water through its drill pipe.
  definitionZh: 安裝於樁套管頂部鑽挖岩石，並經鑽桿以水帶出岩屑的鑽機。
  related: [hammer-grab, drill-bit]
- en: hammer grab
  zh: 錘式抓斗
  synonyms: [grab]
  zhSynonyms: [抓斗]
  site: [夾斗]
  mainland: [冲抓斗]
  definition: A heavy crane-hung grab dropped inside a casing to dig out soil.
  definitionZh: 由起重機懸吊，落入套管內挖取泥土的重型抓斗。
  related: [casing-oscillator, rock-chisel]
- en: rock chisel
  zh: 衝擊鑿
  synonyms: [drop chisel]
  mainland: [冲锤]
  definition: A heavy steel tool dropped down a bore or trench to break boulders and rock.
  definitionZh: 落入樁孔或槽坑內擊碎孤石及岩石的重型鋼鑿。
  related: [hammer-grab, reverse-circulation-drill]
- en: rotary drilling rig
  zh: 旋挖鑽機
  synonyms: [rotary piling rig]
  zhSynonyms: [旋轉式鑽機]
  definition: A tracked rig that bores piles with an auger or bucket on a telescopic kelly bar.
  definitionZh: 以伸縮鑽桿帶動螺旋鑽或鑽斗成孔的履帶式鑽機。
  related: [auger, piling-rig]
- en: auger
  zh: 螺旋鑽
  synonyms: [flight auger]
  definition: A helical tool that bores into soil and carries it to the surface.
  definitionZh: 鑽入泥土並把泥土帶上地面的螺旋形鑽具。
  related: [rotary-drilling-rig, drill-bit]
- en: down-the-hole hammer
  zh: 潛孔錘
  abbreviations: [DTH]
  synonyms: [DTH hammer]
  mainland: [潜孔冲击器]
  definition: An air-driven hammer just behind the bit, used to drill for mini-piles, socketed H-piles and soil nails.
  definitionZh: 緊貼鑽頭的氣動衝擊器，用於微型樁、嵌岩工字樁及泥釘鑽孔。
  related: [drilling-rig, air-compressor]
- en: drilling rig
  zh: 鑽機
  synonyms: [drill rig]
  zhSynonyms: [鑽探機]
  definition: A machine that turns and feeds drill rods to make holes for investigation, anchors or small piles.
  definitionZh: 轉動及推進鑽桿，為勘探、錨桿或小型樁鑽孔的機械。
  related: [down-the-hole-hammer, drill-bit]
- en: drill bit
  zh: 鑽頭
  site: [鑽咀, 鑽嘴]
  definition: The replaceable cutting end of a drill.
  definitionZh: 鑽具前端可更換的切削部件。
  related: [electric-drill, drilling-rig]
- en: trench cutter
  zh: 銑槽機
  synonyms: [hydromill, hydrofraise]
  mainland: [双轮铣槽机]
  definition: A machine with counter-rotating cutter wheels that excavates diaphragm wall panels under slurry.
  definitionZh: 以反向旋轉的銑輪在泥漿中開挖地下連續牆槽段的機械。
  related: [desander, hammer-grab]
- en: desander
  zh: 除砂機
  synonyms: [desanding plant]
  zhSynonyms: [隔沙機]
  mainland: [泥浆净化器]
  definition: Screens and cyclones that remove sand from bentonite slurry so that it can be reused.
  definitionZh: 以篩網及旋流器清除膨潤土泥漿內的沙粒，以便重用的設備。
  related: [trench-cutter, reverse-circulation-drill]
- en: drilling jumbo
  zh: 鑽孔台車
  synonyms: [jumbo, drill jumbo]
  mainland: [凿岩台车]
  definition: A vehicle with several boom-mounted rock drills for blast holes and bolts in tunnels.
  definitionZh: 設有多支鑽臂，在隧道內鑽炮孔及石栓孔的車輛。
  related: [rock-drill, shotcrete-machine]
- en: rock drill
  zh: 鑿岩機
  zhSynonyms: [石鑽]
  site: [風鑽]
  definition: A pneumatic or hydraulic drill that hammers and rotates to make holes in rock.
  definitionZh: 以衝擊及旋轉方式在岩石鑽孔的氣動或油壓鑽。
  related: [drilling-jumbo, air-compressor]
- en: grout pump
  zh: 灌漿泵
  site: [灌漿機]
  mainland: [注浆泵]
  definition: A pump that injects grout under controlled pressure.
  definitionZh: 在受控壓力下注入漿液的泵。
  related: [grout-mixer, pressure-gauge]
- en: grout mixer
  zh: 灌漿攪拌機
  synonyms: [colloidal mixer]
  site: [攪漿機]
  mainland: [制浆机]
  definition: A high-speed mixer that blends cement and water into uniform grout.
  definitionZh: 把水泥及水高速拌成均勻漿液的攪拌機。
  related: [grout-pump, paddle-mixer]
- en: concrete mixer truck
  zh: 混凝土攪拌車
  synonyms: [truck mixer, ready-mix truck, concrete lorry, transit mixer]
  zhSynonyms: [混凝土車]
  site: [田螺車, 石屎車]
  mainland: [混凝土罐车, 搅拌运输车]
  definition: A lorry with a rotating drum that delivers ready-mixed concrete.
  definitionZh: 以旋轉攪拌筒運送預拌混凝土的貨車。
  related: [batching-plant, concrete-pump, concrete-chute]
- en: concrete mixer
  zh: 混凝土攪拌機
  synonyms: [drum mixer, cement mixer]
  site: [石屎機]
  definition: A machine that mixes cement, aggregate and water in a drum or pan.
  definitionZh: 在滾筒或拌盤內拌和水泥、石料及水的機器。
  related: [batching-plant, concrete-mixer-truck]
- en: concrete pump
  zh: 混凝土泵
  synonyms: [stationary pump, line pump]
  site: [石屎泵]
  mainland: [地泵, 拖泵]
  definition: A piston pump that pushes fresh concrete through a pipeline to the pour.
  definitionZh: 把新拌混凝土經管道壓送至澆灌位置的活塞泵。
  related: [concrete-pump-truck, placing-boom]
- en: concrete pump truck
  zh: 混凝土泵車
  synonyms: [boom pump, lorry-mounted concrete pump]
  site: [泵車, 石屎泵車]
  mainland: [天泵, 汽车泵]
  definition: A lorry that carries a concrete pump and a folding delivery boom.
  definitionZh: 裝有混凝土泵及摺疊式輸送臂的貨車。
  related: [concrete-pump, placing-boom]
- en: placing boom
  zh: 混凝土佈料臂
  synonyms: [concrete distributor]
  mainland: [布料机]
  definition: A jointed arm on a mast that distributes pumped concrete over a floor.
  definitionZh: 裝於立柱上，把泵送混凝土分佈至樓面各處的摺臂。
  related: [concrete-pump, concrete-skip]
- en: concrete skip
  zh: 混凝土吊斗
  synonyms: [concrete bucket]
  site: [石屎斗]
  mainland: [料斗]
  definition: A crane-lifted hopper with a bottom gate for placing concrete.
  definitionZh: 由起重機吊運，底部設有閘門以澆灌混凝土的斗。
  related: [tower-crane, concrete-chute]
- en: poker vibrator
  zh: 插入式震搗器
  synonyms: [poker, concrete vibrator, internal vibrator]
  zhSynonyms: [混凝土震動機, 震動棒]
  site: [震筆, 震機]
  mainland: [振捣棒, 插入式振捣器]
  definition: A vibrating head pushed into fresh concrete to drive out trapped air.
  definitionZh: 插入新拌混凝土內震動，以排出空氣的棒形工具。
  related: [external-vibrator, vibrating-screed]
- en: external vibrator
  zh: 外置式震搗器
  synonyms: [form vibrator, shutter vibrator]
  mainland: [附着式振捣器]
  definition: A vibrator clamped to formwork to compact concrete that a poker cannot reach.
  definitionZh: 夾於模板上，用以搗實震筆不能到達之處的震動器。
  related: [poker-vibrator, vibrating-screed]
- en: power float
  zh: 磨平機
  synonyms: [power trowel, helicopter]
  site: [磨地機]
  mainland: [抹光机]
  definition: A machine with rotating blades that smooths a concrete slab as it stiffens.
  definitionZh: 以旋轉葉片把初凝混凝土樓面抹平磨光的機器。
  related: [vibrating-screed, trowel]
- en: batching plant
  zh: 混凝土配料廠
  synonyms: [concrete batching plant]
  zhSynonyms: [混凝土廠]
  site: [石屎廠]
  mainland: [混凝土搅拌站]
  definition: A plant that stores, weighs and mixes the ingredients of concrete.
  definitionZh: 貯存、量重及拌和混凝土材料的設施。
  related: [cement-silo, concrete-mixer-truck]
- en: cement silo
  zh: 水泥筒倉
  synonyms: [silo]
  mainland: [水泥罐]
  definition: A tall sealed bin for bulk cement, fitted with a dust filter.
  definitionZh: 貯存散裝水泥並設有濾塵器的高身密封倉。
  related: [batching-plant, grout-mixer]
- en: shotcrete machine
  zh: 噴漿機
  synonyms: [concrete spraying machine]
  mainland: [混凝土喷射机]
  definition: A machine that sprays concrete through a nozzle on to slopes or tunnel walls.
  definitionZh: 經噴嘴把混凝土噴射至斜坡或隧道壁的機器。
  related: [air-compressor, concrete-pump]
- en: bar bender
  zh: 鋼筋屈曲機
  synonyms: [bar bending machine, rebar bender]
  zhSynonyms: [彎筋機]
  site: [屈鐵機, 拗鐵機]
  mainland: [钢筋弯曲机]
  definition: A machine that bends reinforcing bars round a former to the scheduled shape.
  definitionZh: 把鋼筋繞芯軸屈曲成指定形狀的機器。
  related: [bar-cutter, rebar-threading-machine]
- en: bar cutter
  zh: 鋼筋切割機
  synonyms: [rebar cutter, bar cropper]
  site: [剪鐵機, 切鐵機]
  mainland: [钢筋切断机]
  definition: A powered shear that cuts reinforcing bars to length.
  definitionZh: 把鋼筋剪切至所需長度的機器。
  related: [bar-bender, bolt-cutter]
- en: rebar threading machine
  zh: 鋼筋車牙機
  mainland: [钢筋套丝机, 滚丝机]
  definition: A machine that cuts or rolls threads on bar ends for couplers.
  definitionZh: 在鋼筋末端車出或滾出螺紋，以接駁鋼筋連接器的機器。
  related: [bar-cutter, pipe-threading-machine]
- en: vibrating screed
  zh: 震動整平尺
  synonyms: [screed vibrator, vibrating beam]
  site: [震尺]
  mainland: [振动梁]
  definition: A vibrating beam drawn across fresh concrete to level and compact its surface.
  definitionZh: 在新拌混凝土表面拖行，以整平及搗實的震動橫樑。
  related: [power-float, straightedge]
- en: concrete chute
  zh: 混凝土溜槽
  site: [石屎槽]
  definition: A sloping trough down which fresh concrete slides into place.
  definitionZh: 讓新拌混凝土滑至澆灌位置的斜槽。
  related: [concrete-mixer-truck, concrete-skip]
- en: dump truck
  zh: 泥頭車
  synonyms: [tipper, tipper lorry]
  zhSynonyms: [運泥車, 傾卸式貨車]
  mainland: [自卸车, 渣土车]
  definition: A lorry with a tipping body for carrying spoil and construction waste.
  definitionZh: 設有傾卸式車斗，運載泥頭及建築廢物的貨車。
  related: [grab-lorry, dumper]
- en: dumper
  zh: 傾卸車
  synonyms: [site dumper]
  zhSynonyms: [卸土機]
  mainland: [翻斗车]
  definition: A small off-road vehicle with a tipping skip for moving material within a site.
  definitionZh: 設有傾卸斗，在地盤內運料的小型非道路車輛。
  related: [dump-truck, wheelbarrow]
- en: grab lorry
  zh: 抓斗車
  synonyms: [grab truck, grab-mounted lorry]
  site: [夾斗車, 夾車]
  definition: A tipper with its own crane and grab for loading spoil or waste.
  definitionZh: 自備吊臂及抓斗以裝載泥頭或廢料的傾卸式貨車。
  related: [dump-truck, crane-lorry]
- en: flatbed lorry
  zh: 平板貨車
  synonyms: [flatbed truck]
  site: [平板車, 平斗車]
  definition: A lorry with an open deck for reinforcement, pipes and other long loads.
  definitionZh: 設有開敞載貨台，運載鋼筋、喉管等長身物料的貨車。
  related: [crane-lorry, low-loader, lorry]
- en: low loader
  zh: 低架拖車
  synonyms: [low-bed trailer]
  site: [低架]
  mainland: [低平板挂车]
  definition: A trailer with a low deck for carrying heavy plant or modules by road.
  definitionZh: 載貨台低矮，在道路運載重型機械或組件的拖車。
  related: [flatbed-lorry, self-propelled-modular-transporter]
- en: water bowser
  zh: 灑水車
  synonyms: [water truck, water tanker]
  site: [水車]
  definition: A tank vehicle that sprays haul roads to keep down dust or delivers water.
  definitionZh: 向運料路灑水抑塵或運水的缸車。
  related: [road-sweeper, vacuum-tanker]
- en: vacuum tanker
  zh: 真空吸污車
  synonyms: [gully emptier, suction tanker]
  zhSynonyms: [吸污車]
  site: [吸糞車]
  definition: A tank lorry that sucks up sludge, slurry or sewage.
  definitionZh: 抽吸淤泥、泥漿或污水的缸車。
  related: [water-bowser, submersible-pump]
- en: forklift
  zh: 叉式起重車
  synonyms: [fork-lift truck]
  zhSynonyms: [叉車]
  site: [鏟車, 剷車]
  mainland: [叉车]
  chapter: 59AG
  definition: A truck that lifts and carries palletised loads on two forks.
  definitionZh: 以兩支貨叉升起及搬運卡板貨物的車輛。
  related: [telehandler, pallet]
- en: telehandler
  zh: 伸縮臂叉車
  synonyms: [telescopic handler]
  mainland: [伸缩臂叉装车]
  definition: A rough-terrain forklift whose forks are on a telescopic boom.
  definitionZh: 貨叉裝於伸縮臂上的越野叉式起重車。
  related: [forklift, boom-lift]
- en: pallet truck
  zh: 手動托盤車
  synonyms: [pallet jack]
  site: [唧車, 積車]
  mainland: [地牛, 手动液压搬运车]
  definition: A hand-pumped trolley that raises a pallet just clear of the floor to move it.
  definitionZh: 以手壓油泵把卡板稍為升離地面以便搬運的手推車。
  related: [pallet, forklift]
- en: wheelbarrow
  zh: 斗車
  synonyms: [barrow]
  zhSynonyms: [獨輪手推車]
  site: [雞公車]
  definition: A hand-pushed tray on one or two wheels for mortar, sand and debris.
  definitionZh: 以一或兩個車輪承托，運送砂漿、沙及廢料的手推斗。
  related: [hand-trolley, shovel]
- en: hand trolley
  zh: 手推車
  synonyms: [trolley, platform trolley, hand truck]
  site: [車仔, 板車]
  definition: A flat wheeled platform pushed by hand to move materials.
  definitionZh: 以人手推動，搬運物料的有輪平台。
  related: [wheelbarrow, pallet-truck]
- en: pallet
  zh: 卡板
  zhSynonyms: [托盤, 貨板]
  definition: A low timber or plastic platform on which goods are stacked for handling by forks.
  definitionZh: 供堆放貨物以便用貨叉搬運的木製或膠製矮台。
  related: [forklift, pallet-truck]
- en: self-propelled modular transporter
  zh: 自行式模組運輸車
  abbreviations: [SPMT]
  mainland: [自行式模块运输车]
  definition: A many-wheeled powered platform, joined to others as needed, that moves very heavy structures.
  definitionZh: 可互相拼合，用以搬運極重構件的多輪自行平台。
  related: [low-loader, strand-jack]
- en: light goods vehicle
  zh: 輕型貨車
  abbreviations: [LGV]
  synonyms: [van]
  zhSynonyms: [客貨車]
  site: [貨van, van仔]
  definition: A van or small lorry of up to 5.5 tonnes gross weight, used for tools and small deliveries.
  definitionZh: 車輛總重不超過5.5公噸的客貨車或小型貨車，用以運送工具及少量物料。
  related: [flatbed-lorry, crane-lorry]
- en: road sweeper
  zh: 掃街車
  synonyms: [street sweeper]
  mainland: [扫路车]
  definition: A vehicle with brushes and suction that clears mud and dust from roads.
  definitionZh: 以掃刷及吸力清除路面泥塵的車輛。
  related: [water-bowser, milling-machine]
- en: generator
  zh: 發電機
  synonyms: [genset, diesel generator, portable generator]
  mainland: [柴油发电机组]
  definition: An engine-driven machine that supplies electricity where there is no mains.
  definitionZh: 由引擎驅動，在沒有市電的地方供電的機器。
  related: [diesel, lighting-tower, emergency-generator]
- en: air compressor
  zh: 空氣壓縮機
  site: [風機, 風泵]
  mainland: [空压机]
  chapter: 400C
  definition: A machine that supplies compressed air for breakers, drills and spraying.
  definitionZh: 為破碎機、鑽機及噴塗工作供應壓縮空氣的機器。
  related: [air-receiver, pneumatic-breaker]
- en: air receiver
  zh: 空氣容器
  synonyms: [air tank]
  site: [風缸, 風鼓]
  mainland: [储气罐]
  definition: A pressure vessel that stores compressed air and needs periodic examination.
  definitionZh: 貯存壓縮空氣並須定期檢驗的壓力容器。
  related: [air-compressor, pressure-gauge]
- en: air hose
  zh: 壓縮空氣軟管
  synonyms: [compressed air hose]
  site: [風喉]
  mainland: [气管]
  definition: A reinforced hose that carries compressed air to a tool.
  definitionZh: 把壓縮空氣輸送至工具的強化軟管。
  related: [air-compressor, pneumatic-breaker]
- en: submersible pump
  zh: 潛水泵
  synonyms: [sub pump]
  site: [潛泵]
  definition: A sealed electric pump lowered into water to drain excavations and sumps.
  definitionZh: 放入水中以抽乾挖掘處及集水坑的密封電泵。
  related: [generator, vacuum-tanker]
- en: lighting tower
  zh: 流動照明燈塔
  synonyms: [tower light]
  mainland: [移动照明灯车]
  definition: Floodlights on a mobile extending mast with their own power source.
  definitionZh: 裝於流動伸縮桅杆上並自備電源的泛光燈。
  related: [floodlight, generator]
- en: pressure washer
  zh: 高壓清洗機
  synonyms: [high-pressure water jet, jet washer]
  zhSynonyms: [高壓水槍]
  definition: A pump and lance that clean surfaces or wheels with a strong water jet.
  definitionZh: 以水泵及噴槍射出高壓水流，清洗表面或車輪的機器。
  related: [water-bowser, needle-gun]
- en: ventilation blower
  zh: 鼓風機
  synonyms: [air blower, portable ventilator]
  zhSynonyms: [吹風機]
  definition: A portable fan with flexible ducting that supplies fresh air to manholes and other enclosed workplaces.
  definitionZh: 經軟管向沙井等圍封工作地點供應新鮮空氣的手提風機。
  related: [axial-fan, mechanical-ventilation]
- en: hydraulic power pack
  zh: 油壓動力機組
  synonyms: [power pack]
  mainland: [液压站]
  definition: An engine or motor, pump and tank that supply pressurised oil to hydraulic equipment.
  definitionZh: 由引擎或電動機、油泵及油箱組成，向油壓設備供油的機組。
  related: [hydraulic-jack, vibratory-hammer]
- en: diesel
  zh: 柴油
  synonyms: [diesel fuel, industrial diesel]
  site: [油渣, 紅油]
  definition: The fuel of most construction plant. The duty-free industrial grade is dyed red and may not be used in road vehicles.
  definitionZh: 大部分建造機械使用的燃油。免稅的工業用柴油染成紅色，不得用於道路車輛。
  related: [generator, dangerous-goods]
- en: power tool
  zh: 電動工具
  synonyms: [portable power tool]
  zhSynonyms: [手提電動工具]
  definition: A hand-held tool driven by a mains or battery motor.
  definitionZh: 由市電或電池摩打驅動的手提工具。
  related: [hand-tool, electric-drill, angle-grinder]
- en: electric drill
  zh: 電鑽
  synonyms: [drill, power drill]
  mainland: [手电钻]
  definition: A hand-held power tool that turns a bit to make holes.
  definitionZh: 轉動鑽頭以鑽孔的手提電動工具。
  related: [rotary-hammer, drill-bit]
- en: rotary hammer
  zh: 電錘
  synonyms: [hammer drill, SDS drill]
  zhSynonyms: [衝擊鑽]
  site: [油壓鑽]
  definition: A drill that hammers as it turns, for holes in concrete and masonry.
  definitionZh: 旋轉時同時衝擊，用以在混凝土及磚石鑽孔的電鑽。
  related: [electric-drill, electric-breaker]
- en: electric breaker
  zh: 電動破碎機
  synonyms: [demolition hammer, chipping hammer, Kango]
  site: [電炮, 炮仔]
  mainland: [电镐]
  definition: A hand-held electric tool that chisels away concrete, render and tiles.
  definitionZh: 鑿除混凝土、批盪及瓷磚的手提電動工具。
  related: [pneumatic-breaker, rotary-hammer]
- en: pneumatic breaker
  zh: 氣動破碎機
  synonyms: [jackhammer, hand held percussive breaker]
  zhSynonyms: [手提撞擊式破碎機]
  site: [風炮]
  mainland: [风镐]
  definition: A hand-held breaker driven by compressed air, for roads and concrete.
  definitionZh: 以壓縮空氣驅動，用以打碎路面及混凝土的手提破碎機。
  related: [air-compressor, electric-breaker]
- en: cordless screwdriver
  zh: 充電式螺絲批
  synonyms: [electric screwdriver, impact driver, drill driver]
  site: [電批]
  mainland: [电动螺丝刀]
  definition: A battery tool that drives and removes screws.
  definitionZh: 用以裝拆螺絲的電池工具。
  related: [screwdriver, impact-wrench]
- en: impact wrench
  zh: 衝擊扳手
  site: [電卜, 風卜]
  mainland: [电动扳手]
  definition: A powered wrench that tightens or loosens nuts with rapid rotary blows.
  definitionZh: 以連續旋轉衝擊收緊或鬆開螺母的動力扳手。
  related: [torque-wrench, socket-wrench]
- en: angle grinder
  zh: 角磨機
  synonyms: [grinder, disc grinder]
  zhSynonyms: [手提磨機]
  site: [磨機]
  mainland: [角向磨光机]
  definition: A hand-held tool with a fast abrasive disc for cutting and grinding.
  definitionZh: 以高速砂輪切割及打磨的手提工具。
  related: [cutting-disc, cut-off-machine]
- en: cutting disc
  zh: 切割片
  synonyms: [cut-off wheel, diamond blade]
  site: [鎅碟, 鎅片]
  definition: A thin abrasive or diamond-edged disc for cutting metal, tile or concrete.
  definitionZh: 用以切割金屬、瓷磚或混凝土的薄砂輪或鑽石鋸片。
  related: [angle-grinder, cut-off-machine]
- en: cut-off machine
  zh: 切割機
  synonyms: [chop saw, abrasive saw]
  site: [鎅鐵機, 介鐵機]
  mainland: [型材切割机]
  definition: A bench machine with a pivoting abrasive disc for cutting steel sections and pipes.
  definitionZh: 以可擺下的砂輪切割型鋼及喉管的座枱機器。
  related: [cutting-disc, mitre-saw]
- en: circular saw
  zh: 圓鋸
  synonyms: [hand-held circular saw]
  site: [風車鋸]
  mainland: [电圆锯]
  definition: A power saw with a rotating toothed blade for straight cuts in timber and plywood.
  definitionZh: 以旋轉鋸片直線鋸切木材及夾板的電鋸。
  related: [table-saw, jigsaw]
- en: table saw
  zh: 枱鋸
  synonyms: [saw bench, bench saw]
  zhSynonyms: [鋸床]
  site: [鋸枱]
  mainland: [台锯]
  definition: A circular saw whose blade projects through a table, used with a guard, riving knife and push stick.
  definitionZh: 鋸片由枱面伸出的圓鋸，須配合護罩、鋸尾刀及推木棍使用。
  related: [circular-saw, mitre-saw]
- en: mitre saw
  zh: 斜切鋸
  synonyms: [miter saw]
  site: [角度鋸]
  definition: A pivoting circular saw for accurate square and angled crosscuts.
  definitionZh: 可擺動調角，準確作直角及斜角橫切的圓鋸。
  related: [table-saw, cut-off-machine]
- en: jigsaw
  zh: 線鋸
  site: [積梳]
  mainland: [曲线锯]
  definition: A power saw with a narrow up-and-down blade for curves and cut-outs.
  definitionZh: 以上下往復的窄鋸片鋸切曲線及開孔的電鋸。
  related: [circular-saw, reciprocating-saw]
- en: reciprocating saw
  zh: 往復鋸
  synonyms: [sabre saw]
  site: [老虎鋸]
  mainland: [马刀锯]
  definition: A power saw with a projecting push-pull blade for pipes and demolition.
  definitionZh: 以前伸的往復鋸片切割喉管及進行拆卸的電鋸。
  related: [jigsaw, hacksaw]
- en: chainsaw
  zh: 鏈鋸
  site: [電鋸]
  mainland: [油锯]
  definition: A saw with a moving toothed chain for trees and heavy timber.
  definitionZh: 以轉動的鋸齒鏈鋸切樹木及大木料的機動鋸。
  related: [circular-saw, handsaw]
- en: floor saw
  zh: 路面切割機
  synonyms: [road saw, road cutter]
  site: [鎅路機, 鎅地機]
  mainland: [马路切割机]
  definition: A wheeled diamond saw that cuts joints and trench edges in paving.
  definitionZh: 在路面切出接縫及坑邊的有輪鑽石鋸。
  related: [wall-saw, cutting-disc]
- en: wire saw
  zh: 鋼線鋸
  synonyms: [diamond wire saw]
  zhSynonyms: [鑽石線鋸]
  mainland: [绳锯]
  definition: A loop of diamond-beaded wire that cuts thick concrete with little vibration.
  definitionZh: 以鑲鑽石串珠的環形鋼線切割厚混凝土的機器，震動很小。
  related: [wall-saw, hydraulic-crusher]
- en: wall saw
  zh: 牆鋸
  synonyms: [track saw]
  site: [鎅牆機]
  definition: A diamond saw that runs on a track fixed to concrete to cut openings.
  definitionZh: 沿固定於混凝土的軌道運行，用以切割開口的鑽石鋸。
  related: [wire-saw, coring-machine]
- en: coring machine
  zh: 鑽芯機
  synonyms: [core drill, diamond core drill]
  zhSynonyms: [取芯機]
  site: [鑽孔機]
  mainland: [水钻]
  definition: A drill with a hollow diamond bit that cuts round holes or samples in concrete.
  definitionZh: 以中空鑽石鑽頭在混凝土鑽出圓孔或芯樣的機器。
  related: [wall-saw, hole-saw]
- en: wall chaser
  zh: 開槽機
  synonyms: [chasing machine]
  site: [鎅坑機]
  definition: A twin-disc cutter that forms grooves in walls for conduits and pipes.
  definitionZh: 以雙切割片在牆身開坑，供藏入燈喉及水喉的工具。
  related: [concealed-conduit, angle-grinder]
- en: tile cutter
  zh: 瓷磚切割機
  site: [鎅磚機]
  mainland: [瓷砖推刀]
  definition: A tool that scores and snaps tiles, or saws them with a wet diamond blade.
  definitionZh: 以劃痕折斷或濕式鑽石鋸片切割瓷磚的工具。
  related: [notched-trowel, angle-grinder]
- en: sander
  zh: 砂紙機
  synonyms: [orbital sander, belt sander]
  zhSynonyms: [打磨機]
  mainland: [砂光机]
  definition: A power tool that smooths timber or filler with moving abrasive paper.
  definitionZh: 帶動砂紙磨平木材或批灰面的電動工具。
  related: [sandpaper, angle-grinder]
- en: router
  zh: 修邊機
  synonyms: [trimmer, wood router]
  site: [鑼機]
  mainland: [电木铣]
  definition: A power tool with a high-speed cutter for grooves and shaped edges in wood.
  definitionZh: 以高速刀頭在木材開槽及修邊的電動工具。
  related: [hand-plane, wood-chisel]
- en: nail gun
  zh: 釘槍
  synonyms: [nailer, air nailer]
  site: [風槍, 風釘槍]
  mainland: [气钉枪]
  definition: An air or battery tool that drives nails into timber.
  definitionZh: 以壓縮空氣或電池把釘打入木材的工具。
  related: [cartridge-operated-fixing-tool, air-compressor]
- en: heat gun
  zh: 熱風槍
  synonyms: [hot air gun]
  site: [熱風筒]
  definition: A tool that blows very hot air to soften paint, shrink sleeving or weld plastic sheet.
  definitionZh: 吹出高溫空氣以軟化油漆、收縮套管或焊接膠膜的工具。
  related: [blowtorch, scraper]
- en: spray gun
  zh: 噴槍
  synonyms: [paint sprayer, airless sprayer]
  site: [噴油槍]
  definition: A tool that atomises paint to coat a surface quickly and evenly.
  definitionZh: 把油漆霧化，以快速均勻塗覆表面的工具。
  related: [paint-roller, air-compressor]
- en: paddle mixer
  zh: 手提攪拌器
  synonyms: [hand mixer, mixing drill]
  site: [攪灰機]
  definition: A hand-held motor and paddle for mixing adhesive, plaster or paint in a bucket.
  definitionZh: 在桶內拌和黏合劑、灰漿或油漆的手提電動攪拌工具。
  related: [mortar-bucket, grout-mixer]
- en: welding machine
  zh: 電焊機
  synonyms: [welding set, arc welder]
  zhSynonyms: [弧焊機]
  site: [焊機]
  definition: A power source that supplies the current for arc welding.
  definitionZh: 為電弧焊接供應電流的設備。
  related: [electrode-holder, cutting-torch]
- en: electrode holder
  zh: 焊鉗
  zhSynonyms: [電焊鉗]
  mainland: [焊把]
  definition: The insulated clamp that grips a welding electrode and carries current to it.
  definitionZh: 夾持焊枝並向其導電的絕緣鉗。
  related: [welding-machine, cutting-torch]
- en: cutting torch
  zh: 割炬
  synonyms: [oxy-acetylene torch, gas cutting torch]
  zhSynonyms: [吹管, 風煤吹管]
  site: [風煤, 風煤槍]
  mainland: [割枪]
  definition: A torch that burns fuel gas with oxygen to cut steel.
  definitionZh: 以燃氣混合氧氣燃燒來切割鋼材的工具。
  related: [gas-cylinder, welding-machine]
- en: blowtorch
  zh: 噴燈
  synonyms: [gas torch, blowlamp]
  site: [火槍]
  definition: A gas burner for soldering pipes or heating bituminous membranes.
  definitionZh: 用以焊接喉管或加熱瀝青防水卷材的燃氣噴火工具。
  related: [heat-gun, lpg-cylinder]
- en: pipe threading machine
  zh: 喉管車牙機
  synonyms: [pipe threader]
  site: [車牙機]
  mainland: [套丝机]
  definition: A machine that cuts screw threads on steel pipe or conduit.
  definitionZh: 在鋼管或燈喉末端車出螺紋的機器。
  related: [pipe-cutter, pipe-wrench]
- en: cable reel
  zh: 電線捲盤
  synonyms: [extension reel]
  site: [拖轆]
  mainland: [电缆盘]
  definition: An extension cable wound on a drum with sockets.
  definitionZh: 捲於附有插座的捲筒上的延長電線。
  related: [flexible-cord, power-tool, extension-socket]
- en: hole saw
  zh: 開孔器
  synonyms: [hole cutter]
  site: [令梳]
  mainland: [孔锯]
  definition: A cup-shaped toothed bit that cuts large round holes in boards and sheet metal.
  definitionZh: 在板材及金屬片開出大圓孔的杯形鋸齒鑽頭。
  related: [electric-drill, coring-machine]
- en: magnetic drill
  zh: 磁力鑽
  synonyms: [mag drill]
  mainland: [磁座钻]
  definition: A portable drill press that clamps itself to steelwork with an electromagnet.
  definitionZh: 以電磁鐵吸附於鋼結構上鑽孔的手提鑽床。
  related: [electric-drill, drill-bit]
- en: needle gun
  zh: 針束除銹機
  synonyms: [needle scaler]
  mainland: [针式除锈枪]
  definition: A tool whose bundle of vibrating needles removes rust or roughens concrete.
  definitionZh: 以一束震動鋼針除銹或打花混凝土表面的工具。
  related: [wire-brush, angle-grinder]
- en: industrial vacuum cleaner
  zh: 工業吸塵機
  synonyms: [dust extractor]
  mainland: [工业吸尘器]
  definition: A heavy-duty vacuum that collects dust from floors or directly from power tools.
  definitionZh: 收集地面或電動工具所產生塵埃的重型吸塵機。
  related: [sander, wall-chaser]
- en: hand tool
  zh: 手工具
  zhSynonyms: [手動工具]
  site: [架生, 架撐]
  definition: A tool worked by muscle alone, such as a hammer, saw or spanner.
  definitionZh: 只靠人力操作的工具，例如鎚、鋸及扳手。
  related: [power-tool, toolbox]
- en: hammer
  zh: 鎚
  zhSynonyms: [錘, 鐵鎚, 錘子]
  site: [鎚仔]
  definition: A tool with a heavy head on a handle, for driving nails and striking.
  definitionZh: 柄端裝有重頭，用以打釘及敲擊的工具。
  related: [claw-hammer, club-hammer, sledgehammer]
- en: claw hammer
  zh: 羊角鎚
  zhSynonyms: [羊角錘]
  site: [釘鎚]
  definition: A carpenter's hammer with a forked end for pulling nails.
  definitionZh: 一端開叉以便起釘的木工鎚。
  related: [hammer, crowbar]
- en: sledgehammer
  zh: 大鎚
  zhSynonyms: [大錘]
  definition: A heavy long-handled hammer swung with both hands.
  definitionZh: 以雙手揮動的長柄重鎚。
  related: [club-hammer, hammer]
- en: club hammer
  zh: 手鎚
  synonyms: [lump hammer]
  mainland: [石工锤]
  definition: A short heavy hammer for striking chisels and pegs.
  definitionZh: 用以敲打鑿及木樁的短柄重鎚。
  related: [cold-chisel, sledgehammer]
- en: rubber mallet
  zh: 膠鎚
  synonyms: [mallet]
  zhSynonyms: [橡膠錘]
  mainland: [橡皮锤]
  definition: A soft-headed hammer for tapping tiles and blocks into place without damage.
  definitionZh: 用以把瓷磚及砌塊敲至就位而不造成損傷的軟頭鎚。
  related: [hammer, notched-trowel]
- en: cold chisel
  zh: 冷鑿
  synonyms: [masonry chisel, bolster]
  site: [鐵鑿]
  mainland: [錾子]
  definition: A hardened steel chisel struck with a hammer to cut masonry or metal.
  definitionZh: 以鎚敲擊來鑿切磚石或金屬的硬鋼鑿。
  related: [club-hammer, wood-chisel]
- en: wood chisel
  zh: 木鑿
  synonyms: [chisel]
  zhSynonyms: [鑿]
  definition: A sharp-edged tool for paring wood and cutting recesses.
  definitionZh: 用以削木及開鑿凹位的利刃工具。
  related: [hand-plane, cold-chisel]
- en: crowbar
  zh: 鐵撬
  synonyms: [pry bar, wrecking bar]
  zhSynonyms: [撬棍]
  site: [鐵筆]
  definition: A steel bar with a flattened end for levering loads and stripping formwork.
  definitionZh: 一端扁平，用以撬動重物及拆板的鋼棒。
  related: [claw-hammer, podger]
- en: shovel
  zh: 鏟
  synonyms: [spade]
  zhSynonyms: [鐵鏟, 剷]
  mainland: [铁锹]
  definition: A broad blade on a handle for digging and moving sand, soil or concrete.
  definitionZh: 用以挖掘及搬移沙、泥或混凝土的有柄寬鏟。
  related: [pickaxe, wheelbarrow]
- en: pickaxe
  zh: 鶴嘴鋤
  synonyms: [pick]
  zhSynonyms: [十字鎬]
  site: [番啄]
  definition: A pointed tool swung to break hard ground.
  definitionZh: 揮動以鑿鬆硬地的尖頭工具。
  related: [shovel, hoe]
- en: hoe
  zh: 鋤頭
  definition: A blade set across a long handle for digging, trimming soil and mixing mortar.
  definitionZh: 刃口與長柄垂直，用以掘土、修坡及拌砂漿的工具。
  related: [shovel, pickaxe]
- en: screwdriver
  zh: 螺絲批
  zhSynonyms: [螺絲起子]
  mainland: [螺丝刀, 改锥]
  definition: A tool with a flat or cross tip for turning screws.
  definitionZh: 以一字或十字批頭轉動螺絲的工具。
  related: [cordless-screwdriver, hex-key]
- en: spanner
  zh: 扳手
  synonyms: [wrench]
  site: [士巴拿]
  definition: A tool with a fixed jaw or ring for turning nuts and bolts.
  definitionZh: 以固定開口或套環轉動螺母及螺栓的工具。
  related: [adjustable-spanner, socket-wrench]
- en: adjustable spanner
  zh: 活動扳手
  synonyms: [shifter, adjustable wrench]
  site: [活動士巴拿]
  mainland: [活扳手]
  definition: A spanner whose jaw can be set to fit different nuts.
  definitionZh: 開口可調校以配合不同螺母的扳手。
  related: [spanner, pipe-wrench]
- en: socket wrench
  zh: 套筒扳手
  synonyms: [ratchet wrench, box spanner]
  site: [卜頭]
  mainland: [棘轮扳手]
  definition: A ratchet handle with interchangeable sockets for nuts and bolts.
  definitionZh: 配有可更換套筒，用以轉動螺母及螺栓的棘輪手柄。
  related: [spanner, torque-wrench]
- en: torque wrench
  zh: 扭力扳手
  site: [磅尺]
  mainland: [扭矩扳手]
  definition: A calibrated wrench that tightens a bolt to a set torque.
  definitionZh: 經校準，能把螺栓收緊至設定扭矩的扳手。
  related: [socket-wrench, impact-wrench]
- en: pipe wrench
  zh: 管鉗
  synonyms: [Stillson wrench]
  site: [喉鉗, 水喉鉗]
  definition: A wrench with toothed adjustable jaws that grip round pipe.
  definitionZh: 以可調校的帶齒鉗口夾緊圓管的扳手。
  related: [pipe-threading-machine, adjustable-spanner]
- en: podger
  zh: 尖尾扳手
  synonyms: [podger spanner, spud wrench]
  site: [尖尾士巴拿]
  definition: A spanner with a tapered handle for lining up bolt holes in steelwork.
  definitionZh: 手柄末端尖細，可用以對準鋼結構螺栓孔的扳手。
  related: [spanner, crowbar]
- en: hex key
  zh: 六角匙
  synonyms: [Allen key]
  mainland: [内六角扳手]
  definition: An L-shaped hexagonal bar for socket-head screws.
  definitionZh: 用以轉動內六角螺絲的L形六角鋼條。
  related: [screwdriver, spanner]
- en: pliers
  zh: 鉗
  synonyms: [combination pliers]
  zhSynonyms: [鉗子]
  site: [平口鉗]
  mainland: [钢丝钳, 老虎钳]
  definition: A pivoted tool for gripping, bending and cutting wire.
  definitionZh: 用以夾持、屈曲及剪斷鐵線的鉸接工具。
  related: [long-nose-pliers, side-cutters]
- en: long-nose pliers
  zh: 尖嘴鉗
  synonyms: [needle-nose pliers]
  zhSynonyms: [尖咀鉗]
  definition: Pliers with slim jaws for small parts and tight spaces.
  definitionZh: 鉗口幼長，適用於細小零件及狹窄位置的鉗。
  related: [pliers, side-cutters]
- en: side cutters
  zh: 斜口鉗
  synonyms: [diagonal pliers, wire cutters]
  site: [剪鉗]
  definition: Pliers with angled cutting edges for wire and cable ties.
  definitionZh: 刃口傾斜，用以剪斷電線及索帶的鉗。
  related: [pliers, wire-stripper]
- en: locking pliers
  zh: 大力鉗
  synonyms: [vice grips, mole grips]
  definition: Pliers that lock on to the work with a toggle action.
  definitionZh: 能以肘節機構鎖緊工件的鉗。
  related: [pliers, g-clamp]
- en: rebar tying hook
  zh: 紮鐵鈎
  synonyms: [wire twister]
  zhSynonyms: [扎鐵鈎]
  mainland: [钢筋钩, 扎钩]
  definition: A small cranked hook for twisting tie wire round reinforcing bars.
  definitionZh: 把紮線扭緊於鋼筋上的小彎鈎。
  related: [tying-wire, bar-bender]
- en: bolt cutter
  zh: 斷線鉗
  synonyms: [bolt cropper]
  site: [大剪, 蛇頭剪]
  definition: Long-handled cutters for mesh, chain and small bars.
  definitionZh: 用以剪斷鋼網、鐵鏈及幼鋼筋的長柄剪。
  related: [bar-cutter, tin-snips]
- en: tin snips
  zh: 鐵皮剪
  synonyms: [aviation snips]
  site: [鐵剪]
  mainland: [航空剪]
  definition: Hand shears for thin sheet metal and light steel studs.
  definitionZh: 用以剪裁薄金屬片及輕鋼骨的手剪。
  related: [bolt-cutter, air-duct]
- en: wire stripper
  zh: 剝線鉗
  site: [開線鉗]
  definition: A tool that removes insulation from a wire without nicking the conductor.
  definitionZh: 剝去電線絕緣而不損傷導體的工具。
  related: [crimping-tool, side-cutters]
- en: crimping tool
  zh: 壓接鉗
  synonyms: [crimper]
  site: [壓線鉗]
  definition: A tool that squeezes a lug or connector on to a conductor.
  definitionZh: 把線耳或接頭壓緊於導體上的工具。
  related: [cable-lug, wire-stripper]
- en: handsaw
  zh: 手鋸
  synonyms: [saw]
  zhSynonyms: [木鋸, 鋸]
  definition: A toothed blade with a handle for cutting timber by hand.
  definitionZh: 以人手鋸切木材的有柄鋸片。
  related: [hacksaw, circular-saw]
- en: hacksaw
  zh: 鋼鋸
  zhSynonyms: [弓鋸]
  site: [鐵鋸]
  definition: A fine-toothed blade in a frame for cutting metal and plastic.
  definitionZh: 以鋸弓繃緊幼齒鋸片，用以鋸切金屬及塑膠的鋸。
  related: [handsaw, file]
- en: file
  zh: 銼
  synonyms: [hand file]
  zhSynonyms: [銼刀]
  definition: A ridged steel tool for shaping metal and removing burrs.
  definitionZh: 表面有齒紋，用以修整金屬及去除毛邊的鋼製工具。
  related: [hacksaw, bench-vice]
- en: hand plane
  zh: 刨
  synonyms: [plane, wood plane]
  zhSynonyms: [木刨]
  mainland: [刨子]
  definition: A tool with a set blade that shaves timber smooth and true.
  definitionZh: 以固定刀片把木材刨平刨直的工具。
  related: [wood-chisel, router]
- en: utility knife
  zh: 鎅刀
  synonyms: [cutter, Stanley knife, box cutter]
  zhSynonyms: [界刀, 美工刀]
  mainland: [壁纸刀]
  definition: A knife with a retractable replaceable blade for boards and sheet materials.
  definitionZh: 刀片可伸縮及更換，用以裁切板材及卷材的刀。
  related: [scraper, glass-cutter]
- en: trowel
  zh: 灰匙
  synonyms: [steel trowel, plastering trowel, steel float]
  zhSynonyms: [鏝刀]
  site: [批匙]
  mainland: [抹子, 抹泥刀]
  definition: A flat steel blade with a handle for spreading and smoothing plaster or concrete.
  definitionZh: 用以塗抹及抹平批盪或混凝土的有柄鋼片。
  related: [wood-float, hawk]
- en: bricklaying trowel
  zh: 砌磚刀
  synonyms: [brick trowel]
  site: [磚刀]
  mainland: [瓦刀]
  definition: A trowel for spreading mortar and tapping and trimming bricks.
  definitionZh: 用以鋪砂漿、敲正及修切磚塊的工具。
  related: [trowel, string-line]
- en: notched trowel
  zh: 齒形鏝刀
  synonyms: [toothed trowel]
  mainland: [齿形刮板]
  definition: A trowel with a toothed edge that combs tile adhesive to an even depth.
  definitionZh: 邊緣有齒，把瓷磚黏合劑梳成均勻厚度的鏝刀。
  related: [trowel, tile-cutter]
- en: wood float
  zh: 木鏝
  synonyms: [float, wooden float]
  site: [木磨板]
  mainland: [木抹子]
  definition: A flat wooden or plastic tool that levels render or concrete and leaves a slightly rough face.
  definitionZh: 用以搓平批盪或混凝土並留下微粗表面的木製或膠製平板。
  related: [trowel, power-float]
- en: hawk
  zh: 托灰板
  synonyms: [plasterer's hawk]
  site: [灰板]
  definition: A square board with a handle underneath that holds plaster ready for the trowel.
  definitionZh: 底部有柄，用以盛托灰漿的方板。
  related: [trowel, mortar-bucket]
- en: straightedge
  zh: 直尺
  synonyms: [screeding rule, feather edge]
  site: [壓尺, 押尺]
  mainland: [靠尺, 刮杠]
  definition: A long true bar for levelling plaster or screed and checking flatness.
  definitionZh: 用以刮平批盪或地台及檢查平整度的長直桿。
  related: [spirit-level, wood-float]
- en: scraper
  zh: 刮刀
  synonyms: [putty knife, filling knife]
  site: [灰刀, 鏟刀]
  mainland: [油灰刀, 腻子刀]
  definition: A flat blade for stripping old paint or applying filler.
  definitionZh: 用以鏟除舊漆或批灰的扁平刀具。
  related: [paintbrush, sandpaper]
- en: paintbrush
  zh: 油漆掃
  synonyms: [brush]
  site: [油掃]
  mainland: [油漆刷]
  definition: A bristle tool for applying paint, especially at edges and details.
  definitionZh: 用以髹漆的毛刷，尤其適用於邊角及細部。
  related: [paint-roller, spray-gun]
- en: paint roller
  zh: 油漆滾筒
  site: [油轆]
  mainland: [滚筒刷]
  definition: A fabric-covered cylinder on a handle for painting large flat areas.
  definitionZh: 用以髹塗大面積平面的有柄絨面滾筒。
  related: [paintbrush, spray-gun]
- en: caulking gun
  zh: 填縫槍
  synonyms: [sealant gun, silicone gun]
  site: [唧膠槍, 玻璃膠槍]
  mainland: [打胶枪]
  definition: A trigger frame that squeezes sealant from a cartridge into a joint.
  definitionZh: 扳動手柄把密封膠由膠筒擠入接縫的工具。
  related: [scraper, utility-knife]
- en: wire brush
  zh: 鋼絲刷
  site: [鋼絲擦]
  definition: A brush with steel bristles for removing rust, slag and laitance.
  definitionZh: 用以清除鐵銹、焊渣及浮漿的鋼毛刷。
  related: [needle-gun, scraper]
- en: tape measure
  zh: 捲尺
  synonyms: [measuring tape]
  zhSynonyms: [鋼捲尺]
  site: [拉尺]
  definition: A graduated steel strip that winds into a case.
  definitionZh: 可捲入盒內的有刻度鋼帶。
  related: [spirit-level, try-square]
- en: spirit level
  zh: 水平尺
  synonyms: [bubble level]
  site: [平水尺]
  definition: A straight bar with bubble vials for checking level and plumb.
  definitionZh: 裝有氣泡管，用以檢查水平及垂直的直尺。
  related: [water-level-tube, laser-level]
- en: water level tube
  zh: 水平管
  synonyms: [hose level]
  site: [平水喉]
  definition: A clear water-filled hose that transfers a level from one point to another.
  definitionZh: 注水的透明軟管，用以把水平由一點引至另一點。
  related: [spirit-level, laser-level]
- en: string line
  zh: 準線
  synonyms: [builder's line, mason's line]
  site: [魚絲]
  mainland: [挂线]
  definition: A taut cord that gives a straight guide for bricks, kerbs or tiles.
  definitionZh: 拉緊後作為砌磚、鋪路緣或鋪瓦基準的線。
  related: [ink-line, plumb-bob]
- en: try square
  zh: 直角尺
  synonyms: [carpenter's square, steel square]
  zhSynonyms: [角尺]
  site: [曲尺]
  definition: An L-shaped tool for marking and checking right angles.
  definitionZh: 用以劃出及檢查直角的L形工具。
  related: [tape-measure, straightedge]
- en: vernier caliper
  zh: 游標卡尺
  synonyms: [calipers, vernier calliper]
  site: [卡尺]
  definition: A sliding gauge that measures diameters and thicknesses precisely.
  definitionZh: 精確量度直徑及厚度的滑動量具。
  related: [tape-measure, try-square]
- en: G-clamp
  zh: G形夾
  synonyms: [C-clamp, G-cramp]
  site: [G夾]
  mainland: [C型夹]
  definition: A screw clamp that holds pieces together for cutting, gluing or welding.
  definitionZh: 以螺桿夾緊工件，以便切割、黏合或焊接的夾具。
  related: [bench-vice, locking-pliers]
- en: bench vice
  zh: 枱鉗
  synonyms: [vice, vise]
  zhSynonyms: [虎鉗]
  site: [老虎鉗]
  mainland: [台虎钳]
  definition: Screw-operated jaws fixed to a bench to hold work.
  definitionZh: 固定於工作枱，以螺桿夾緊工件的鉗。
  related: [g-clamp, hacksaw]
- en: pipe bender
  zh: 彎管器
  synonyms: [conduit bender]
  site: [屈喉機, 拗喉機]
  definition: A tool that bends pipe or conduit round a former without flattening it.
  definitionZh: 把喉管或燈喉繞模屈曲而不壓扁的工具。
  related: [conduit, pipe-cutter]
- en: pipe cutter
  zh: 切管器
  synonyms: [tube cutter]
  site: [喉刀]
  mainland: [管子割刀]
  definition: A tool with a cutting wheel or blade that cuts pipe square.
  definitionZh: 以刀輪或刀片把喉管齊口切斷的工具。
  related: [pipe-bender, pipe-threading-machine]
- en: rivet gun
  zh: 拉釘槍
  synonyms: [pop riveter]
  site: [拉釘鉗]
  mainland: [拉铆枪]
  definition: A tool that sets blind rivets from one side of sheet metal.
  definitionZh: 從金屬片單面安裝拉釘的工具。
  related: [tin-snips, electric-drill]
- en: glass suction cup
  zh: 玻璃吸盤
  synonyms: [suction lifter, vacuum lifter]
  zhSynonyms: [吸盤]
  definition: A vacuum pad that grips glass or smooth panels for carrying and placing.
  definitionZh: 以真空吸附玻璃或光滑板材，以便搬運及安裝的工具。
  related: [glass-cutter, mini-crawler-crane]
- en: glass cutter
  zh: 玻璃刀
  site: [鎅玻璃刀]
  definition: A tool with a hard wheel or diamond that scores glass so that it snaps cleanly.
  definitionZh: 以硬質刀輪或鑽石在玻璃劃痕，使其整齊折斷的工具。
  related: [glass-suction-cup, tile-cutter]
- en: multimeter
  zh: 萬用錶
  synonyms: [multi-tester]
  zhSynonyms: [萬用電錶]
  mainland: [万用表]
  definition: A hand-held instrument that measures voltage, current and resistance.
  definitionZh: 量度電壓、電流及電阻的手提儀錶。
  related: [clamp-meter, test-pen]
- en: clamp meter
  zh: 鉗形電流錶
  synonyms: [clamp ammeter, tong tester]
  site: [鉗錶]
  mainland: [钳形表]
  definition: A meter whose jaws close round a conductor to read its current without disconnection.
  definitionZh: 以鉗口圍繞導體，無須拆線即可量度電流的儀錶。
  related: [multimeter, current]
- en: test pen
  zh: 測電筆
  synonyms: [voltage tester, neon tester]
  site: [他筆, 試電筆]
  mainland: [验电笔]
  definition: A pen-shaped indicator that lights when it meets a live conductor.
  definitionZh: 接觸帶電導體時會發亮的筆形指示器。
  related: [multimeter, phase-conductor]
- en: mortar bucket
  zh: 灰桶
  synonyms: [builder's bucket]
  definition: A tough bucket for mixing and carrying mortar or plaster.
  definitionZh: 用以拌和及搬運砂漿或灰漿的耐用桶。
  related: [trowel, paddle-mixer]
- en: toolbox
  zh: 工具箱
  site: [架生箱]
  definition: A case for storing and carrying hand tools.
  definitionZh: 存放及攜帶手工具的箱。
  related: [hand-tool, power-tool]
- en: grease gun
  zh: 潤滑脂槍
  site: [雪油槍]
  mainland: [黄油枪]
  definition: A hand pump that forces grease into the pins and bearings of plant.
  definitionZh: 把潤滑脂壓入機械插銷及軸承的手動泵。
  related: [excavator, preventive-maintenance]
- en: lorry
  zh: 貨車
  synonyms: [truck, goods vehicle]
  mainland: [卡车]
  definition: A road vehicle for carrying materials and plant.
  definitionZh: 在道路運載物料及機械的車輛。
  related: [flatbed-lorry, crane-lorry, dump-truck]
- en: barge
  zh: 躉船
  zhSynonyms: [駁船]
  definition: A flat-bottomed vessel, usually towed, that carries materials or plant on water.
  definitionZh: 在水上運載物料或機械的平底船，通常須由拖船拖行。
  related: [flat-top-barge, hopper-barge, derrick-lighter]
- en: roadheader
  zh: 懸臂式掘進機
  definition: A tracked machine that excavates a tunnel face with a rotating cutter on a boom.
  definitionZh: 以懸臂上的旋轉切削頭開挖隧道工作面的履帶機械。
  related: [drilling-jumbo, mined-tunnel]
- en: hydraulic oil
  zh: 液壓油
  synonyms: [hydraulic fluid]
  site: [油壓油]
  definition: The oil that transmits pressure from the pump to the rams and motors of plant.
  definitionZh: 把壓力由油泵傳至機械油缸及馬達的油。
  related: [hydraulic-power-pack, hydraulic-jack]
- en: petrol
  zh: 汽油
  synonyms: [gasoline]
  site: [電油]
  definition: A highly flammable fuel for small engines such as those of chainsaws and portable generators.
  definitionZh: 高度易燃的燃油，用於鏈鋸及手提發電機等小型引擎。
  related: [diesel, flammable-liquid]
- en: rope
  zh: 繩索
  synonyms: [fibre rope]
  zhSynonyms: [纖維纜索]
  site: [繩]
  definition: Twisted or braided fibre cord for tying, hauling and guiding loads.
  definitionZh: 以纖維扭成或編成，用以捆綁、拖拉及引導負荷物的繩。
  related: [wire-rope, tag-line]
- en: extension socket
  zh: 拖板
  synonyms: [extension lead, extension unit, power strip]
  mainland: [插线板, 排插]
  definition: A portable row of sockets on a flexible cord with a plug.
  definitionZh: 以軟電線連接插頭的可移動多位插座。
  related: [cable-reel, socket-outlet]
- en: grinding disc
  zh: 磨片
  site: [磨碟]
  mainland: [砂轮片]
  definition: A thick abrasive disc for dressing welds and smoothing metal or concrete.
  definitionZh: 用以打磨焊縫、金屬或混凝土的厚砂輪片。
  related: [angle-grinder, cutting-disc, abrasive-wheel]
- en: saw blade
  zh: 鋸片
  zhSynonyms: [鋸條]
  definition: The replaceable toothed disc or strip of a saw.
  definitionZh: 鋸上可更換的帶齒圓片或長條。
  related: [circular-saw, hacksaw]
- en: electric planer
  zh: 電刨
  synonyms: [power planer, planer]
  definition: A hand-held power tool whose rotating cutter shaves timber, for example to fit a door.
  definitionZh: 以旋轉刀頭刨削木材的手提電動工具，例如用以修整門扇。
  related: [hand-plane, router]
- en: scabbler
  zh: 鑿毛機
  synonyms: [scabbling machine]
  definition: A percussive tool that roughens or removes the surface of hardened concrete.
  definitionZh: 以撞擊方式打花或鑿去已硬化混凝土表層的工具。
  related: [needle-gun, construction-joint]
- en: axe
  zh: 斧頭
  synonyms: [hatchet]
  mainland: [斧子]
  definition: A wedge-shaped blade on a handle for splitting and trimming timber.
  definitionZh: 裝有楔形刃，用以劈開及修削木材的有柄工具。
  related: [handsaw, hammer]
- en: scissors
  zh: 剪刀
  site: [鉸剪, 較剪]
  definition: A pair of pivoted blades for cutting wallpaper, fabric and thin sheet.
  definitionZh: 以兩片鉸接刀刃剪裁牆紙、布料及薄片的工具。
  related: [utility-knife, tin-snips]
- en: rake
  zh: 耙
  mainland: [耙子]
  definition: A toothed bar on a long handle for spreading asphalt, soil or gravel.
  definitionZh: 長柄末端設有排齒，用以攤平瀝青、泥土或碎石的工具。
  related: [shovel, hoe]
- en: broom
  zh: 掃帚
  site: [掃把]
  definition: A long-handled brush for sweeping floors or texturing fresh concrete.
  definitionZh: 用以掃地或在新澆混凝土面掃出紋理的長柄刷。
  related: [shovel, housekeeping]
- en: torch
  zh: 電筒
  synonyms: [flashlight]
  zhSynonyms: [手電筒]
  definition: A hand-held battery lamp for inspecting dark places.
  definitionZh: 用以照明及檢查暗處的手提電池燈。
  related: [temporary-lighting, toolbox]
- en: feeler gauge
  zh: 塞尺
  zhSynonyms: [測隙規]
  definition: A set of steel blades of known thickness for measuring narrow gaps.
  definitionZh: 由多片已知厚度的鋼片組成，用以量度窄縫的量具。
  related: [vernier-caliper, straightedge]
- en: loadshifting machine
  zh: 負荷物移動機
  synonyms: [loadshifting machinery]
  chapter: 59AG
  definition: A powered mobile machine that moves loads, such as an excavator, a loader or a fork-lift truck, whose operator needs a certificate.
  definitionZh: 挖土機、搬土機或叉式起重車等移動負荷物的機動機械，操作員須持有證書。
  related: [excavator, bulldozer, operator]
- en: equipment
  zh: 設備
  zhSynonyms: [器材, 裝備]
  definition: The machines, tools and apparatus needed for a job.
  definitionZh: 進行工作所需的機器、工具及器具。
  related: [tool, crane, excavator]
- en: tool
  zh: 工具
  site: [架生]
  definition: A hand-held implement or small machine for cutting, fixing or finishing.
  definitionZh: 用於切割、固定或修飾的手持器具或小型機器。
  related: [hand-tool, power-tool, hammer]
- en: blowpipe
  zh: 吹管
  synonyms: [welding torch]
  mainland: [焊炬]
  chapter: 59AI
  definition: The hand-held burner that mixes oxygen and fuel gas for welding or flame cutting.
  definitionZh: 把氧氣與燃氣混合，用於焊接或火焰切割的手持燃燒器。
  related: [welding, flashback-arrestor]
- en: clamp
  zh: 夾具
  synonyms: [cramp]
  zhSynonyms: [夾鉗]
  definition: A device that grips parts together or holds them in position.
  definitionZh: 把部件夾緊或固定位置的器具。
  related: [g-clamp, column-clamp]
- en: chain
  zh: 鏈條
  zhSynonyms: [鐵鏈]
  definition: A series of steel links used to lift, pull or secure a load.
  definitionZh: 由鋼環連成，用以吊起、拉動或繫穩負荷物。
  related: [chain-sling, chain-block, electric-chain-hoist]
- en: gauge
  zh: 儀錶
  zhSynonyms: [量錶, 量規]
  definition: An instrument that measures pressure, thickness or movement.
  definitionZh: 量度壓力、厚度或位移的儀器。
  related: [pressure-gauge, strain-gauge]
- en: hopper
  zh: 料斗
  zhSynonyms: [漏斗]
  definition: A funnel-shaped container that feeds concrete or aggregate from its base.
  definitionZh: 由底部卸出混凝土或骨料的漏斗形容器。
  related: [concrete-pump, tremie, batching-plant]
- en: fuel
  zh: 燃料
  zhSynonyms: [燃油]
  definition: Diesel, petrol or gas burned to run plant.
  definitionZh: 供機械運作的柴油、汽油或氣體。
  related: [generator, dangerous-goods]
