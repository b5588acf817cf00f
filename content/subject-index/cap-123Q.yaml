chapter:
  en: Building (Construction) Regulation; B(C)R; structural design and construction requirements
  zh: 建築物(建造)規例; 結構設計及建造要求
provisions:
  s2:
    en: meaning of foundation; meaning of site investigation; meaning of carriageway
    zh: 基礎定義; 地盤勘測定義; 車路定義
  s3:
    en: quality of building materials; material testing; concrete and rebar fit for purpose; substandard products; must materials be tested
    zh: 建築物料質素; 物料測試; 石屎鋼筋合規格; 建材要唔要驗; 材料檢測; 混合及安裝妥當
  s4:
    en: dead load; self weight; permanent partitions and finishes
    zh: 恆載; 自重; 靜荷載點計
  s5:
    en: meaning of imposed load; live load
    zh: 外加荷載定義; 活荷載
  s6:
    en: wind load; 50 year return period; typhoon design; wind pressure and suction; design wind speed
    zh: 風荷載; 五十年一遇; 抗風設計; 颱風風壓; 重現期
  s7:
    en: applying minimum live load; distributed or point load; partition allowance; heavy equipment; movable walls 1 kPa; UDL or concentrated load
    zh: 最小外加荷載應用; 分布及集中荷載; 間隔牆荷載; 重型設備; 輕質隔牆荷載; 寫字樓最少1千帕; 均佈荷載
  s8:
    en: live load reduction; columns and beams; floors where not allowed; reduce imposed load for many storeys; 5% per 45 square metres
    zh: 活荷載折減; 柱及樑; 不可折減樓面; 多層樓面荷載遞減; 每45平方米減5%; 最多兩成
  s9:
    en: railing design load; balustrade horizontal load; car park barrier impact; crowd push on handrail; vehicle crash force
    zh: 欄杆設計荷載; 防護欄障水平力; 車輛防撞欄撞擊力; 欄河要受幾大力; 護欄水平推力
  s10:
    en: dynamic load in factory; machine vibration allowance
    zh: 工廠動力荷載; 機器震動
  s11:
    en: floor loading notice; industrial building or warehouse sign; display allowable load; sign at each staircase
    zh: 樓面負重告示; 工廈貨倉荷載牌; 廠房限載標示; 每層樓梯張貼承重
  s12:
    en: overloading floor; exceeding bearing capacity; too much weight on slab; stacking heavy goods
    zh: 樓面超重; 超出承載力; 樓板超載; 堆貨太重; 測試荷載除外
  s13:
    en: design by recognized engineering principles; design method
    zh: 設計方法; 公認工程原理
  s14:
    en: structural strength; deflection and cracking; factor of safety; serviceability
    zh: 結構強度; 撓度裂縫; 安全系數; 適用性
  s15:
    en: overall stability; margin of safety against overturning
    zh: 結構穩定性; 防傾覆安全度
  s16:
    en: construction method; precautions for adjacent buildings; settlement damage; temporary works; cracks next door from our works; ground movement
    zh: 施工方法及程序; 保護鄰近樓宇; 沉降損壞; 預防措施; 施工整裂隔籬樓; 臨時狀態變形
  s17:
    en: site investigation SI; ground investigation GI; geotechnical data; boreholes before design; is soil survey required
    zh: 地盤勘測; 探土; 地質勘察; 鑽探; 岩土勘察要唔要做
  s18:
    en: foundation design; piling must not damage neighbours; pile group effect; bearing capacity; footing requirements; soil survey before piling
    zh: 地基設計; 打樁不得損害鄰樓; 群樁效應; 地基承載力; 基礎安全系數; 落樁前要探土
  s19:
    en: BD requires on-site foundation test; plate load test
    zh: 屋宇署要求實地測試地基; 荷載試驗
  s20:
    en: pile proof test; pile load test; core drilling; must piles be tested; representative piles
    zh: 試樁; 驗證測試; 樁柱抽芯; 壓樁測試; 樁基檢測; 靜載試驗; 鑽芯
  s21:
    en: site formation safety; earthworks; slope cutting and filling
    zh: 地盤平整安全; 土方工程; 削坡填土
  s22:
    en: meaning of retaining wall; minor retaining wall 1.5 m
    zh: 擋土牆定義; 小型擋土牆定義
  s23:
    en: retaining wall design; sliding overturning bearing; earth wall safety factor; stability checks
    zh: 擋土牆設計; 護土牆滑動傾覆; 安全系數; 擋牆抗滑驗算; 承載破壞; 按勘測數據設計
  s24:
    en: retaining wall drainage; filter and backfill; weep holes and channels; water pressure behind wall; compacted fill
    zh: 擋土牆排水; 濾層及回填; 疏水孔明渠; 牆背水壓; 反濾層; 牆頂牆腳去水
  s25:
    en: bulk excavation limit in Mid-levels; hillside stability
    zh: 半山區大型挖掘限制; 山坡穩定
  s26:
    en: meaning of cladding; meaning of curtain wall; meaning of non-combustible
    zh: 覆蓋層定義; 幕牆定義; 不可燃物料定義
  s27:
    en: external wall non-combustible; facade maintenance access; can facade use combustible material; permanent and watertight
    zh: 外牆物料不可燃; 不透水; 外牆維修通道; 外牆防火物料; 可否用易燃料; 檢修設施
  s28:
    en: cladding fixing; stone or aluminium panels; movement joints; fire rating; facade panel brackets; anti-rust dowels; maintenance access
    zh: 外牆覆蓋層固定; 乾掛石鋁板; 伸縮縫; 不可燃; 外牆掛板; 錨固件防鏽; 飾面維修通道
  s29:
    en: curtain wall design; wind resistance; condensation and leakage; glass facade loads; drain seeping water
    zh: 玻璃幕牆設計; 抗風; 滲水冷凝水; 幕牆變形; 漏水收集排走
  s30:
    en: curtain wall materials; galvanic corrosion; non-combustible
    zh: 幕牆物料; 電解腐蝕; 不可燃
  s31:
    en: curtain wall anchors; cast-in embeds; gondola maintenance access; bracket connection to structure; welding or bolting
    zh: 幕牆支承固定; 預埋件; 幕牆維修通道; 幕牆碼點固定; 焊接或螺栓
  s32:
    en: damp proof walls; moisture penetration
    zh: 牆身防潮; 防滲水
  s33:
    en: bathroom floor waterproofing; balcony leakage; ground floor damp; paving falls; wet room leak to flat below; utility platform
    zh: 浴室地台防水; 露台滲水; 地面防潮; 室外地面斜水; 廁所漏水落樓下; 衞生間防水; 工作平台
  s34:
    en: roof waterproofing; weatherproof; roof maintenance access; rain getting in from rooftop; watertight roof
    zh: 天台防水; 屋頂漏水; 屋頂維修通道; 屋面防水要求; 天台水流入室內
  s35:
    en: fire resisting construction FRC; compartmentation; stop spread of fire and smoke; fire separation between uses; stay standing for evacuation
    zh: 耐火結構; 防火分隔; 阻止火勢煙霧蔓延; 防火分區; 不同用途分隔; 火警時結構穩定
  s36:
    en: where barriers are not required; stage loading bay inaccessible roof
    zh: 毋須防護欄障的地方; 舞台上落貨區非開放屋頂
  s37:
    en: when railing is required; level difference over 600 mm; balcony roof or stair edge; drop needing guardrail; parapet; edge protection
    zh: 幾時要裝欄杆; 高低差超過600毫米; 露台天台樓梯邊防護欄障; 幾高落差要欄河; 臨空護欄; 女兒牆
  s38:
    en: railing gaps; non-climbable balustrade; child falling through; spacing of bars
    zh: 欄杆罅隙; 防攀爬; 欄河設計; 細路穿過欄杆; 欄杆間距; 防物件跌落
  s39:
    en: lifts and hoists excluded from building rules; stairlift; builder's hoist
    zh: 不適用的升降裝置; 樓梯升降機; 地盤吊重機
  s40:
    en: lift shaft and machine room design; adding lift to existing building; elevator pit space and ventilation; restricted access
    zh: 升降機槽及機房設計; 舊樓加裝𨋢; 扶手電梯空間; 電梯井道; 加裝電梯; 檢修空間及通風
  s41:
    en: lift warning notice; do not use lift in fire; machine room danger sign
    zh: 升降機警告告示; 火警切勿使用升降機; 機房危險告示
  s42:
    en: ground improvement; grouting; proof of method
    zh: 土地處理; 灌漿; 地基加固測試
  s43:
    en: permission to dig a well; well lining and siting
    zh: 開井須准許; 打井; 水井防污染
  s44:
    en: chimney and flue; kitchen exhaust outlet position; fire safety
    zh: 煙囪煙道; 廚房排煙口位置; 防火
  s45:
    en: fireplace; hearth construction
    zh: 壁爐; 火爐防火
  s46:
    en: vermin proofing; rat harbourage
    zh: 防鼠防蟲; 害蟲匿藏
  s47:
    en: man-entry duct; access opening; bear a person's weight
    zh: 可入人管道; 檢修口; 承受人重量
  sch0:
    en: live load table; floor loading kPa; domestic office car park loads; roof load; barrier load table; reduction table; design floor capacity; how much weight per square metre; shop classroom warehouse
    zh: 外加荷載表; 樓面負重幾多; 住宅寫字樓停車場活荷載; 天台荷載; 欄杆荷載表; 折減表; 樓板承重標準; 每平方米幾多公斤; 商舖課室貨倉荷載
