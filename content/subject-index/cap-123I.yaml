chapter:
  en: drainage regulations; sanitary fitments regulations; plumbing and drainage; toilet provision
  zh: 建築物(衞生設備標準、水管裝置、排水工程及廁所)規例; 渠務規例; 潔具; 給排水
provisions:
  s2:
    en: meaning of foul water; meaning of soil fitment; meaning of waste fitment; meaning of manhole; meaning of private sewer; meaning of surface water
    zh: 髒水定義; 便溺污水設備定義; 廢水設備定義; 沙井定義; 私家污水渠定義; 地面水定義
  s3:
    en: meaning of workplace; meaning of restaurant; meaning of residential building; meaning of shopping arcade
    zh: 工作場所定義; 食肆定義; 住宅建築物定義; 購物商場定義
  s4:
    en: number of toilets in flats; WC basin and shower per resident; residential sanitary provision; how many bathrooms per dwelling; dormitory washrooms
    zh: 住宅廁所數目; 每戶坐廁面盆浴缸; 住宅衞生設備; 住宅要幾多個廁所; 衞生間潔具數量; 按居住人數
  s5:
    en: number of toilets in office or factory; WC per staff; male and female ratio; urinals and basins; how many restrooms for employees; sanitary fitment calculation
    zh: 寫字樓廁所數目; 工廠員工廁格; 男女廁比例; 工作場所尿兜洗手盆; 辦公樓衞生間數量; 幾多人一個廁所; 蹲位配置
  s6:
    en: toilets for theatre or entertainment venue; WC per audience; how many restrooms for venue; urinals and basins
    zh: 公眾娛樂場所廁所數目; 劇院廁格; 表演場地要幾多洗手間; 男女尿兜洗手盆
  s6A:
    en: toilets for stadium; WC per spectator
    zh: 體育場廁所數目; 觀眾廁格
  s7:
    en: toilets for cinema; WC per seat; movie theatre restrooms; urinals and basins
    zh: 戲院廁所數目; 電影院廁格; 影院衞生間數量; 男女尿兜洗手盆
  s7A:
    en: toilets for shopping mall; department store WC numbers; female cubicles; retail restroom calculation; urinals and basins
    zh: 商場廁所數目; 百貨公司洗手間; 女廁廁格; 購物中心衞生間配置; 男女比例; 尿兜洗手盆
  s7B:
    en: toilets for church or temple; place of worship WC
    zh: 教堂廟宇廁所數目; 宗教機構
  s7C:
    en: toilets for funeral parlour
    zh: 殯儀館廁所數目; 殯儀館衞生設備
  s8:
    en: toilets for restaurant; customer WC numbers; cafe sanitary provision; how many washrooms for diners; eatery urinals and basins
    zh: 食肆廁所數目; 餐廳酒樓洗手間; 食客人數廁格; 開餐廳要幾多個廁所; 飯店衞生間; 尿兜洗手盆
  s9:
    en: trough urinal equivalent length; latrines instead of WCs
    zh: 尿槽長度換算; 以旱廁代替水廁
  s10A:
    en: permanent water supply; flushing and potable connection; well water permission
    zh: 永久供水接駁; 沖廁水及食水; 使用井水
  s11:
    en: toilet discharge to foul drain; soil disposal
    zh: 便溺污水排放; 糞渠接污水渠
  s12:
    en: where waste pipe discharges; sink waste to gully; connect to soil stack; can basin drain into toilet pipe; hopper head
    zh: 廢水管排放位置; 鋅盤去水入集水溝; 接駁糞管; 洗手盆去水可否駁屎渠; 排入水斗
  s13:
    en: WC material; glazed sanitary ware
    zh: 坐廁物料; 陶瓷潔具
  s14:
    en: WC pan design; toilet seat; squat toilet
    zh: 水廁構造; 廁板; 踎廁
  s15:
    en: trough closet length and fall
    zh: 槽式水廁長度及斜度; 廁槽
  s16:
    en: urinal channel fall; distance to trap
    zh: 尿槽斜度; 與隔氣彎管距離
  s17:
    en: flushing water system; salt water resistant pipes; seawater flush plumbing; tank material
    zh: 沖廁供水系統; 鹹水喉物料; 海水沖廁管材; 水缸須耐鹹水
  s18:
    en: flushing rim; bidet and slop sink
    zh: 沖水邊; 坐盆污水盆沖洗
  s19:
    en: cistern flush volume; litres per flush; refill time; automatic urinal flush; toilet tank 9 to 14 litres; ball valve
    zh: 沖廁水箱容量; 每次沖水量; 注水時間; 尿兜自動沖水; 馬桶水箱幾多升; 兩分鐘注滿
  s20:
    en: flush valve instead of cistern; pressure valve; flushometer; tankless WC
    zh: 沖水閥代替水箱; 壓力閥; 冇水箱馬桶; 水壓足夠
  s21:
    en: flush pipe diameter
    zh: 沖水管直徑; 沖廁喉尺寸
  s22:
    en: flushing water storage tank; cover and cleaning access; roof salt water tank; above highest fitting
    zh: 沖廁貯水箱; 鹹水缸; 缸蓋及清洗; 天台沖廁水缸; 高過最高潔具
  s23:
    en: tank overflow pipe; warning pipe size
    zh: 溢流管; 水缸滿水喉
  s24:
    en: WC trap; 50 mm water seal; trap diameter; toilet P-trap depth; urinal trap size
    zh: 坐廁隔氣彎管; 水封深度; 存水彎直徑; 馬桶水封50毫米; 尿兜隔氣大小
  s25:
    en: sink or basin trap; U-trap; waste trap water seal; bottle trap; smell from drain; 40 or 80 mm seal
    zh: 鋅盤面盆隔氣; U型喉; 廢水設備水封; 洗手盆存水彎; 防臭; 水封要幾深
  s26:
    en: soil pipe minimum diameter; soil stack size; toilet pipe 80 mm; how big is WC discharge pipe
    zh: 便溺污水管直徑; 糞喉尺寸; 屎喉要幾大; 排污立管管徑; 最少80毫米
  s27:
    en: waste pipe minimum diameter; 32 mm; sink or basin outlet size; discharge above gully
    zh: 廢水管直徑; 去水喉尺寸; 洗手盆排水管管徑; 最少32毫米
  s28:
    en: bends in soil or waste pipe; offset; cleaning eye at bend; elbow in stack; avoid sharp turn
    zh: 污水管轉彎; 喉管彎位; 彎位清理孔; 排水管彎頭; 鈍角大彎
  s29:
    en: rodding access to pipes; clearing blockage; cleanout; snake the drain
    zh: 通渠口; 污水管清理孔; 塞渠; 清掃口; 檢查口位置
  s30:
    en: anti-syphon pipe; trap venting; loss of water seal; vent size; siphonage; shared stack; within 300 mm of trap
    zh: 反虹吸管; 防止水封流失; 隔氣透氣喉; 隔氣被抽乾; 器具通氣管; 共用立管; 管徑及接駁位置
  s31:
    en: vent pipe height above roof; stack vent diameter; foul smell; stink pipe 1 m above roof; 80 mm; sewer gas entering windows
    zh: 通風管高出天台; 臭氣喉; 透氣管直徑; 通氣管伸出屋面1米; 臭氣不得入屋; 管口格柵
  s32:
    en: rainwater downpipe size; roof area per pipe; no connection to soil pipe; downspout minimum 65 mm; how many roof outlets
    zh: 雨水管尺寸; 天台去水喉; 不得接駁污水管; 落水管; 雨水喉要幾大; 按屋面面積計; 雨污分流
  s33:
    en: balcony drain pipe; verandah rainwater
    zh: 露台雨水管; 騎樓去水
  s34:
    en: pipe materials; cast iron or uPVC approval; can plastic pipes be used; copper or steel stack
    zh: 喉管物料; 生鐵喉膠喉; 排水管材; 可唔可以用膠喉; 銅管鋼管
  s35:
    en: watertight pipe connections; jointing above ground
    zh: 喉管接駁不漏水; 駁口
  s36:
    en: pipe brackets; fixing to wall; seal slab penetration; clips for stack; fill gap around sleeve
    zh: 喉管固定; 喉碼; 穿牆穿樓板封孔; 立管管卡; 補洞封堵
  s37:
    en: pipe duct access panel; concealed pipes; boxing in pipes; inspection hatch
    zh: 管槽檢修門; 暗喉生口; 包喉要留門; 管井檢修口
  s38:
    en: roof gutter size and fall
    zh: 簷溝尺寸斜度; 屋簷水槽
  s38A:
    en: British or other standards for plumbing; alternative materials
    zh: 喉管採用英國或其他標準; 替代物料
  s39:
    en: every building needs drainage; foul and storm water
    zh: 樓宇須有排水系統; 污水及雨水
  s40:
    en: connect to public sewer within 30 m; no sewer available; septic tank required; where does sewage go; mains drainage compulsory
    zh: 接駁公共污水渠; 30米內; 冇公渠用化糞池; 污水排去邊; 接市政污水管網
  s41:
    en: stormwater disposal; connect to storm drain; discharge to nullah; rain runoff outlet; roadside channel
    zh: 地面水排放; 接駁雨水渠; 排入明渠河道; 雨水排去邊; 接市政雨水管
  s42:
    en: rainwater discharging over pavement; downpipe splashing on sidewalk; outlet across footway
    zh: 雨水不得流過行人路; 排水上街; 雨水喉直出行人路; 排水橫過人行道
  s43:
    en: subsoil water to storm drain; groundwater discharge
    zh: 地下水排放; 下層土水接雨水渠
  s44:
    en: underground drain material; concrete or cast iron pipe; wall thickness; buried sewer pipe type; anti-rust coating
    zh: 地渠物料; 石屎管生鐵管; 管壁厚度; 埋地排水管材; 防鏽塗層
  s45:
    en: subsoil drain construction; field pipes
    zh: 下層土排水渠; 疏水管
  s46:
    en: minimum drain diameter; 100 mm; smallest underground pipe; buried sewer size
    zh: 地渠最小直徑; 排水渠尺寸; 埋地管最小管徑; 沙井渠最細100毫米
  s47:
    en: pipe bedding and haunching; concrete surround; soft ground; concrete bed 100 mm; support under buried pipe
    zh: 鋪渠墊層; 石屎包渠; 軟土承托; 管道基礎厚度; 渠底墊石屎
  s47A:
    en: drains in water gathering ground; hatch box; watertight sewer
    zh: 集水區污水渠; 水密; 檢查箱
  s48:
    en: minimum drain gradient; pipe fall table; 1 in 40; slope for 100 150 225 300 mm sewer; how much fall
    zh: 排水渠斜度; 渠管斜水; 最小坡度; 污水管放坡; 去水要幾斜; 100毫米管1比40
  s49:
    en: branch drain junction angle; Y junction; 45 degree connection; branch joins in manhole
    zh: 支渠接駁角度; Y形叉喉; 支管順水接入; 45度或60度
  s50:
    en: drain joints; watertight under 1.5 m head; caulking; leaking sewer socket; pressure rating
    zh: 地渠接口; 承受水壓; 接縫物料; 管道接頭漏水; 1.5米水頭
  s51:
    en: trapped drain inlet; 75 mm seal
    zh: 渠口隔氣; 入水口水封
  s52:
    en: ventilating foul drain; vent at highest point
    zh: 污水渠通風; 最高點透氣
  s53:
    en: no trap between vent points; air circulation in drain
    zh: 通風口之間不得設隔氣; 渠內空氣流通
  s54:
    en: drain under building; building over sewer; relieving beam; sewer beneath ground slab; straight cast iron run
    zh: 樓宇下的排水渠; 渠上建屋; 保護橫樑; 管道穿過建築物; 屋底渠須直線生鐵管
  s55:
    en: manhole spacing 60 m; manhole at change of direction; distance between inspection chambers; where are manholes needed
    zh: 沙井間距; 轉彎位設沙井; 檢查井; 幾遠要一個沙井; 最多60米; 坡度改變
  s56:
    en: manhole construction; wall thickness; benching; double seal cover indoors; inspection chamber details; brick 215 or concrete 125 mm; airtight lid
    zh: 沙井構造; 沙井壁厚; 沙井蓋; 室內雙重密封蓋; 檢查井做法; 井底厚度; 流槽; 氣密井蓋
  s57:
    en: terminal manhole; disconnecting trap before public sewer; last manhole; interceptor at lot boundary; 75 mm seal
    zh: 尾井; 終端沙井; 隔斷彎管; 接公渠前最後沙井; 設於地界內; 水封75毫米
  s58:
    en: gully grating; sealed gully venting
    zh: 集水溝格柵; 密封集水溝通風
  s59:
    en: cleaning eye cover; rodding eye size
    zh: 清理孔蓋; 通渠孔大小
  s60:
    en: backfilling drain trench; stone size near pipe; cover soil over pipe; compaction; no rocks within 300 mm
    zh: 渠坑回填; 回泥夯實; 石塊大小; 管溝回填要求; 管頂300毫米內無大石
  s61:
    en: surface channel gradient; U-channel; silt grille; channel cover; open drain fall 1 in 100; cover holes 20 mm
    zh: 地面排水明渠斜度; U渠; 隔沙格柵; 渠蓋; 排水溝坡度; 明渠蓋孔大小
  s62:
    en: septic tank effluent and sludge; approval of disposal; where septic overflow goes; nuisance
    zh: 化糞池污水污泥處置; 申請批准; 化糞池出水排去邊; 不得妨擾衞生
  s63:
    en: septic tank distance from well or stream; 18 m; how far from drinking water source; desludging access
    zh: 化糞池位置; 距水井溪流18米; 化糞池離水源幾遠; 方便吸糞
  s64:
    en: septic tank design approval
    zh: 化糞池設計; 須經批准
  s65:
    en: septic tank size; minimum and maximum capacity; volume 2.3 to 41 cubic metres; one day of sewage
    zh: 化糞池容量; 化糞池要幾大; 化糞池容積計算; 最細最大; 一日排放量
  s66:
    en: septic tank depth and walls; construction details; 1.2 to 1.8 m deep; length to width ratio
    zh: 化糞池構造; 深度及壁厚; 化糞池長闊比例; 池底厚度; 內壁批盪
  s67:
    en: septic tank dip pipes; inlet and outlet
    zh: 化糞池浸管; 出入水口
  s68:
    en: septic tank venting; gas build-up
    zh: 化糞池通風; 排沼氣
  s69:
    en: cesspool distance from house or well; 20 m from stream; 15 m from dwelling
    zh: 污水池位置; 距樓宇水井距離; 離水源20米; 離屋15米
  s70:
    en: emptying cesspool; desludging access
    zh: 清理污水池; 吸糞通道
  s71:
    en: cesspool size; one month storage
    zh: 污水池容量; 一個月貯存量
  s72:
    en: cesspool construction; impervious and covered
    zh: 污水池構造; 不透水及有蓋
  s73:
    en: drain test before backfill; apply to BD for drainage test; retest fee; inspection before covering pipes; who applies for water test
    zh: 驗渠; 回填前試渠; 申請排水工程測試; 重驗費; 閉水試驗; 隱蔽前驗收; 唔合格要執修
  s74:
    en: backfilled before drain test; reopen trench; covered pipes before inspection; dig up again
    zh: 未驗渠先回泥; 要求掘開渠坑; 未驗收已覆土; 挖開重驗
  s75:
    en: who connects to public sewer; connection cost; can we tap government drain ourselves; owner pays
    zh: 邊個接駁公共污水渠; 駁渠費用; 可否自己駁政府渠; 接市政管由業主付費
  s76:
    en: who builds terminal manhole; cost of disconnecting trap
    zh: 邊個建尾井; 隔斷彎管費用
  s77:
    en: drainage work on government land; done by BD at owner cost
    zh: 政府土地上渠務工程; 代辦收費
  s78:
    en: illegal sewer connection; removal and cost recovery
    zh: 私自駁渠; 拆除及追討費用
  s79:
    en: meaning of open air for latrines
    zh: 露天地方定義; 旱廁
  s80:
    en: latrine self-closing door
    zh: 旱廁自動關閉門; 廁所門
  s81:
    en: latrine door to open air; chemical toilet near food room
    zh: 旱廁門向露天; 化學廁所不得通廚房
  s82:
    en: latrine vent opening; flyscreen
    zh: 旱廁照明通風; 防蠅網
  s83:
    en: latrine floor level and fall
    zh: 旱廁地面高度; 地台斜水
  s84:
    en: latrine wall finish; tiles to 1.2 m
    zh: 旱廁內牆飾面; 鋪磚高度
  s85:
    en: latrine bucket chamber; cleaning access
    zh: 旱廁糞桶位; 清潔通道
  s86:
    en: latrine bucket position
    zh: 旱廁糞桶固定位置; 設計
  s87:
    en: latrine bucket material and capacity
    zh: 糞桶物料; 容量上限
  s88:
    en: latrine opening onto balcony; BD permission
    zh: 旱廁門窗向露台; 准許
  s89:
    en: ban on installing WCs; inadequate drains
    zh: 禁止安裝水廁; 排污設施不足
  s90:
    en: grease trap; petrol interceptor; neutralizing tank; trade effluent; hot discharge; restaurant kitchen oil; car wash runoff; water above 40 degrees
    zh: 隔油池; 截油器; 中和池; 工商業污水; 高溫廢水; 食肆隔油缸; 化學廢水入渠; 超過40度
  s91:
    en: mains flushing exempt from cistern rules; waterworks supply
    zh: 政府供水沖廁; 水箱規定不適用
